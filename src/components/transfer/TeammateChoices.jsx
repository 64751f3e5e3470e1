import { useTranslation } from 'react-i18next';

import AvailabilityPill from '../AvailabilityPill';
import Avatar from '../Avatar';
import ChoiceRow from '../ChoiceRow';
import ListHint from '../ListHint';
import { SheetSearchField } from '../SearchSheet';

export default function TeammateChoices({
  teammates,
  openCountsByUserId,
  isSearchable,
  hasMore,
  selectedId,
  onChangeSearchText,
  onSelect,
}) {
  const { t } = useTranslation();

  return (
    <>
      {isSearchable && <SheetSearchField label={t('transfer.searchTeammates')} onChangeText={onChangeSearchText} />}
      {teammates.map((teammate) => (
        <ChoiceRow
          key={teammate.id}
          title={teammate.name}
          subtitle={
            openCountsByUserId
              ? t('transfer.openCount', { count: openCountsByUserId[teammate.id] })
              : t(`roles.${teammate.role}`)
          }
          leading={<Avatar id={teammate.id} name={teammate.name} size={40} />}
          trailing={<AvailabilityPill availability={teammate.availability} />}
          isSelected={teammate.id === selectedId}
          onPress={() => onSelect(teammate)}
        />
      ))}
      {teammates.length === 0 && <ListHint text={t('transfer.noTeammates')} />}
      {hasMore && <ListHint text={t('transfer.searchForMore')} />}
    </>
  );
}
