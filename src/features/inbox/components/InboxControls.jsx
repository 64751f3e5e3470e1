import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ChipRow from '../../../components/ChipRow';
import FilterChip from '../../../components/FilterChip';
import SegmentedControl from '../../../components/SegmentedControl';
import { INBOX_SORTS, INBOX_STATUS_FILTERS } from '../../../store/inbox/inboxQueries';
import { inboxViewChanged, selectInboxView } from '../../../store/inbox/inboxSlice';
import { selectHasRole } from '../../../store/session/sessionSlice';
import { selectChannelTypes } from '../../../store/workspace/workspaceSelectors';
import { CHANNEL_APPEARANCES } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import TabCount from './TabCount';

function InboxControls() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const view = useSelector(selectInboxView);
  const channelTypes = useSelector(selectChannelTypes);
  const canListAll = useSelector((state) => selectHasRole(state, 'supervisor'));
  const changeView = (changes) => dispatch(inboxViewChanged(changes));

  const tabs = canListAll ? ['mine', 'unassigned', 'all'] : ['mine', 'unassigned'];
  const tabOptions = tabs.map((value) => ({
    value,
    label: t(`inbox.tabs.${value}`),
    trailing: <TabCount tab={value} />,
  }));
  const channelOptions = [
    { value: 'all', label: t('inbox.allChannels'), icon: 'albums-outline' },
    ...channelTypes.map((value) => ({
      value,
      label: t(`channelTypes.${value}`),
      icon: CHANNEL_APPEARANCES[value].icon,
    })),
  ];
  const statusOptions = INBOX_STATUS_FILTERS.map((value) => ({ value, label: t(`inbox.statuses.${value}`) }));
  const sortOptions = INBOX_SORTS.map((value) => ({ value, label: t(`inbox.sorts.${value}`) }));

  return (
    <>
      <SegmentedControl
        options={tabOptions}
        value={view.tab}
        style={styles.tabs}
        onChange={(tab) => changeView({ tab })}
      />
      <ChipRow>
        <FilterChip
          title={t('inbox.channel')}
          options={channelOptions}
          value={view.channelType}
          onChange={(channelType) => changeView({ channelType })}
        />
        {view.tab !== 'unassigned' && (
          <FilterChip
            title={t('inbox.status')}
            options={statusOptions}
            value={view.status}
            onChange={(status) => changeView({ status })}
          />
        )}
        <FilterChip
          title={t('inbox.sort')}
          options={sortOptions}
          value={view.sort}
          onChange={(sort) => changeView({ sort })}
        />
      </ChipRow>
    </>
  );
}

export default memo(InboxControls);

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
