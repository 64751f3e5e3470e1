import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { useCopyText } from '../../../hooks/useCopyText';
import { MONOSPACE_FONT } from '../../../theme/fonts';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export default function ResetCodeSheet({ code, userName, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();

  return (
    <Sheet title={t('resetCode.label')} onClose={onClose}>
      <View style={styles.content}>
        <AppText color="textSecondary">{t('user.resetCodeMessage', { name: userName })}</AppText>
        <AppText
          selectable
          size="heading"
          textDirection="ltr"
          style={[MONOSPACE_FONT, styles.code, { backgroundColor: colors.surface }]}
        >
          {code}
        </AppText>
        <Button icon="copy-outline" label={t('invite.copyCode')} onPress={() => copyText(code)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  code: { padding: SPACING.lg, borderRadius: RADII.lg, overflow: 'hidden', textAlign: 'center' },
});
