import { normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Avatar from '../../../components/Avatar';
import ChoiceRow from '../../../components/ChoiceRow';
import IconTile from '../../../components/IconTile';
import PickerStatus from '../../../components/PickerStatus';
import SearchSheet from '../../../components/SearchSheet';
import { selectUserId } from '../../../store/session/sessionSlice';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import { RADII } from '../../../theme/metrics';

const MAX_VISIBLE_COUNT = 20;

/** Chooses a user id, null for no assignee, or, with `hasAnyoneOption`, undefined for any. */
export default function AssigneeSheet({ value, hasAnyoneOption = false, onChange, onClose }) {
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const users = useSelector(selectActiveUsers);
  const [searchText, setSearchText] = useState('');

  const options = [
    ...(hasAnyoneOption ? [{ id: undefined, name: t('tickets.anyone'), icon: 'people-outline' }] : []),
    ...users.filter(({ id }) => id === userId),
    { id: null, name: t('tickets.unassigned'), icon: 'person-outline' },
    ...users.filter(({ id }) => id !== userId),
  ].filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(searchText)));

  function selectOption(id) {
    onClose();
    onChange(id);
  }

  return (
    <SearchSheet
      title={t('tickets.assignee')}
      searchLabel={t('transfer.searchTeammates')}
      onChangeSearchText={setSearchText}
      onClose={onClose}
    >
      {options.slice(0, MAX_VISIBLE_COUNT).map(({ id, name, icon }) => (
        <ChoiceRow
          key={id ?? icon}
          title={id === userId ? t('tickets.me', { name }) : name}
          leading={
            id ? <Avatar id={id} name={name} size={40} /> : <IconTile icon={icon} tone="neutral" radius={RADII.pill} />
          }
          isSelected={id === value}
          onPress={() => selectOption(id)}
        />
      ))}
      <PickerStatus search={{ status: 'ready', documents: options, hasMore: options.length > MAX_VISIBLE_COUNT }} />
    </SearchSheet>
  );
}
