import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import { formatCallDuration, getCallerName } from '../../../components/callLabels';
import { joinLabels } from '../../../components/joinLabels';
import TopStrip from '../../../components/TopStrip';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { isolateText } from '../../../i18n/textDirection';
import { createRecentCallsQuery } from '../../../store/calls/callQueries';
import { selectCurrentCall, selectWrapUp, wrapUpOpened } from '../../../store/calls/callsSlice';
import { selectUserId } from '../../../store/session/sessionSlice';
import MinimizedCall from './MinimizedCall';

/** Shows the minimized call, or else a pending wrap-up, above every screen. */
export default function CallStrip({ children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const call = useSelector(selectCurrentCall);
  const wrapUp = useSelector(selectWrapUp);
  const [pendingCall] = useLiveQuery(createRecentCallsQuery(useSelector(selectUserId), 'wrapUpPending')).documents;

  const callContent = call?.isMinimized && <MinimizedCall call={call} />;
  const wrapUpContent = pendingCall && !wrapUp && (
    <Banner
      tone="warning"
      icon="clipboard-outline"
      title={t('wrapUp.pending')}
      message={joinLabels([isolateText(getCallerName(t, pendingCall)), formatCallDuration(t, pendingCall.durationSec)])}
      action={{ label: t('wrapUp.finish'), onPress: () => dispatch(wrapUpOpened({ call: pendingCall })) }}
    />
  );
  return (
    <TopStrip content={call ? callContent : wrapUpContent} color={call ? 'accentContainer' : 'warningContainer'}>
      {children}
    </TopStrip>
  );
}
