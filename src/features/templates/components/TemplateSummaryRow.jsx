import { renderTemplate } from '@dostika/domain/templateValues';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import StatusPill from '../../../components/StatusPill';
import { APPEARANCES_BY_CATEGORY } from '../../../components/templates/templateIcons';
import { getTemplateLanguageName, getTemplateTitle } from '../../../components/templates/templateLabels';
import { removeFormatting } from '../../../components/thread/parseFormattedText';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { SPACING } from '../../../theme/metrics';
import { getRejectionText, STATUS_APPEARANCES } from '../templateStatuses';

export default function TemplateSummaryRow({ template, onPress }) {
  const { t } = useTranslation();
  const { category, languages } = template;

  return (
    <Touchable hasHighlight style={styles.row} onPress={onPress}>
      <IconTile size={48} {...APPEARANCES_BY_CATEGORY[category]} />
      <View style={styles.lines}>
        <UserText size="title" weight="semibold" numberOfLines={1}>
          {getTemplateTitle(template)}
        </UserText>
        <UserText color="textSecondary" numberOfLines={1}>
          {removeFormatting(renderTemplate(languages[0], languages[0].samples).body)}
        </UserText>
        <View style={styles.statuses}>
          {languages.map(({ code, status }) => (
            <StatusPill
              key={code}
              tone={STATUS_APPEARANCES[status].tone}
              label={`${getTemplateLanguageName(code)} · ${t(`templates.statuses.${status}`)}`}
              maxWidth="100%"
            />
          ))}
        </View>
        {languages
          .filter(({ status }) => status === 'rejected')
          .map((language) => (
            <AppText key={language.code} size="caption" color="danger">
              {t('common.labelledValue', {
                label: getTemplateLanguageName(language.code),
                value: getRejectionText(t, language),
              })}
            </AppText>
          ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: 2 },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: SPACING.xs },
});
