import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { BUBBLE_PALETTES } from '../thread/bubblePalettes';
import Wallpaper from '../thread/Wallpaper';
import TemplateButtons from './TemplateButtons';
import TemplateContent from './TemplateContent';

/** Shows the result of `renderTemplate` as the customer will see it. With `attachments` it needs an AttachmentProvider. */
export default function TemplatePreview({ content, attachments = [], onOpenUrl }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const palette = BUBBLE_PALETTES.in;

  return (
    <View
      role="group"
      aria-label={t('templatePicker.preview')}
      style={[styles.preview, { borderColor: colors.border }]}
    >
      <Wallpaper />
      <View style={[styles.bubble, { backgroundColor: colors[palette.background] }]}>
        <View style={styles.content}>
          <TemplateContent content={content} attachments={attachments} palette={palette} onOpenUrl={onOpenUrl} />
        </View>
        <TemplateButtons buttons={content.buttons} palette={palette} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { padding: SPACING.lg, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADII.lg, overflow: 'hidden' },
  bubble: { alignSelf: 'flex-start', borderRadius: RADII.md, borderTopStartRadius: 3 },
  content: { paddingHorizontal: 9, paddingTop: 6, paddingBottom: SPACING.sm },
});
