import { createLiveChatEmbedCode } from '@dostika/domain/liveChatEmbed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import RecordForm from '../../../components/RecordForm';
import { useCopyText } from '../../../hooks/useCopyText';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { MONOSPACE_FONT } from '../../../theme/fonts';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import OriginsField from '../components/OriginsField';
import { useSettingsForm } from '../hooks/useSettingsForm';
import { originsFormSchema } from '../originsFormSchema';

export default function ChannelWidgetScreen({ channel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { firebaseClient } = usePlatformAdapters();
  const copyText = useCopyText();
  const { control, formProps } = useSettingsForm(
    channel,
    { allowedOrigins: channel.allowedOrigins.join('\n') },
    originsFormSchema,
  );
  const embedCode = createLiveChatEmbedCode(firebaseClient.functionsUrl, channel.externalAccountId);

  return (
    <RecordForm title={t('chatWidget.title')} {...formProps}>
      <AppText color="textSecondary">{t('chatWidget.embedHint')}</AppText>
      <View style={[styles.code, { backgroundColor: colors.surface }]}>
        <AppText selectable size="label" textDirection="ltr" style={MONOSPACE_FONT}>
          {embedCode}
        </AppText>
      </View>
      <Button variant="tonal" icon="copy-outline" label={t('chatWidget.copy')} onPress={() => copyText(embedCode)} />
      <OriginsField control={control} />
    </RecordForm>
  );
}

const styles = StyleSheet.create({
  code: { padding: SPACING.md, borderRadius: RADII.input },
});
