import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import QueryList from '../../../components/QueryList';
import SectionTitle from '../../../components/SectionTitle';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { createRecentCallsQuery } from '../../../store/calls/callQueries';
import { selectUserId } from '../../../store/session/sessionSlice';
import { useStartCall } from '../hooks/useStartCall';
import CallRow from './CallRow';

export default function RecentCallList({ isMissedOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const now = useNow();
  const startCall = useStartCall();
  const query = useLiveQuery(createRecentCallsQuery(useSelector(selectUserId), isMissedOnly ? 'missed' : null));
  const openCall = useCallback(({ id }) => navigation.navigate('Call', { callId: id }), [navigation]);

  function renderCall({ item: call, index }) {
    const previousCall = query.documents[index - 1];
    const isFirstOfDay = !previousCall || !moment(call.startedAt).isSame(previousCall.startedAt, 'day');
    return (
      <>
        {isFirstOfDay && <SectionTitle title={formatDay(call.startedAt, now)} />}
        <CallRow call={call} onOpen={openCall} onCall={startCall} />
      </>
    );
  }

  const emptyState = isMissedOnly
    ? { icon: 'checkmark-done-outline', title: t('calls.noMissedTitle'), message: t('calls.noMissedMessage') }
    : { icon: 'call-outline', title: t('calls.emptyTitle'), message: t('calls.emptyMessage') };
  return <QueryList query={query} emptyState={emptyState} renderItem={renderCall} />;
}
