import { isRefusedByCustomer } from '@dostika/domain/templates';
import { renderTemplate } from '@dostika/domain/templateValues';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { joinLabels } from '../../../components/joinLabels';
import StatusPill from '../../../components/StatusPill';
import { APPEARANCES_BY_CATEGORY } from '../../../components/templates/templateIcons';
import { getTemplateLanguageName, getTemplateTitle } from '../../../components/templates/templateLabels';
import { removeFormatting } from '../../../components/thread/parseFormattedText';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { SPACING } from '../../../theme/metrics';

/** `languages` are the template's sendable languages, the preferred one first. */
export default function TemplateRow({ template, languages, target, onPress }) {
  const { t } = useTranslation();
  const [language] = languages;
  const isRefused = languages.every((candidate) => isRefusedByCustomer(candidate, target));
  const languageNames = joinLabels(languages.map(({ code }) => getTemplateLanguageName(code)));

  return (
    <Touchable hasHighlight disabled={isRefused} style={styles.row} onPress={onPress}>
      <IconTile size={48} {...APPEARANCES_BY_CATEGORY[language.category]} />
      <View style={styles.lines}>
        <View style={styles.heading}>
          <UserText size="title" weight="semibold" numberOfLines={2}>
            {getTemplateTitle(template)}
          </UserText>
          <StatusPill label={t(`templateCategories.${language.category}`)} />
        </View>
        <UserText color="textSecondary" numberOfLines={2}>
          {removeFormatting(renderTemplate(language, language.samples).body)}
        </UserText>
        <AppText size="caption" color={isRefused ? 'danger' : 'accentText'}>
          {isRefused ? t('errors.recipient-opted-out') : languageNames}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: 3 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
});
