import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import FieldCard from '../../../components/FieldCard';
import ListRow from '../../../components/ListRow';

const ICONS_BY_OUTCOME = {
  created: 'person-add-outline',
  updated: 'create-outline',
  unchanged: 'checkmark-done-outline',
  refused: 'alert-circle-outline',
};

export default function ImportCounts({ outcomeCounts }) {
  const { t } = useTranslation();
  return (
    <FieldCard>
      {Object.entries(ICONS_BY_OUTCOME).map(([outcome, icon]) => {
        const label = t(`contactImport.outcomes.${outcome}`);
        return (
          <ListRow
            key={outcome}
            accessible
            aria-label={t('common.labelledValue', { label, value: outcomeCounts[outcome] })}
            icon={icon}
            title={label}
            trailing={
              <AppText size="title" weight="semibold">
                {outcomeCounts[outcome]}
              </AppText>
            }
          />
        );
      })}
    </FieldCard>
  );
}
