import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatCallDuration, getCallerName, getCallKindLabel } from '../../../components/callLabels';
import FieldCard from '../../../components/FieldCard';
import IconButton from '../../../components/IconButton';
import { joinLabels } from '../../../components/joinLabels';
import ListRow from '../../../components/ListRow';
import RecordProfile from '../../../components/RecordProfile';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollArea from '../../../components/ScrollArea';
import { useCopyText } from '../../../hooks/useCopyText';
import { useNow } from '../../../hooks/useNow';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { getContactAction } from '../getContactAction';
import { useStartCall } from '../hooks/useStartCall';
import CallOutcomeCard from './CallOutcomeCard';

export default function CallDetails({ call }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatTime } = useFormatters();
  const now = useNow();
  const startCall = useStartCall();
  const copyText = useCopyText();
  const userName = useUserName(call.userId);
  const { id: callId, contactId, number, startedAt } = call;
  const name = getCallerName(t, call);
  const contactAction = getContactAction(t, call);

  const quickActions = [
    number !== '' && {
      icon: 'call-outline',
      label: call.direction === 'in' ? t('calls.callBack') : t('calls.call'),
      onPress: () => startCall(call),
    },
    contactAction && {
      ...contactAction,
      onPress: () => navigation.navigate(contactAction.routeName, contactAction.params),
    },
    {
      icon: 'ticket-outline',
      label: t('calls.createTicket'),
      onPress: () =>
        navigation.navigate('TicketForm', { contactId, callId, subject: t('calls.ticketSubject', { name }) }),
    },
  ];
  const copyButton = (
    <IconButton
      icon="copy-outline"
      size={18}
      color="textSecondary"
      label={t('calls.copyNumber')}
      onPress={() => copyText(number)}
    />
  );
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <ScrollArea>
        <RecordProfile
          id={contactId ?? number}
          name={name}
          icon={call.contactName ? undefined : 'person'}
          quickActions={quickActions}
        />
        <FieldCard>
          <ListRow
            icon="time-outline"
            isDanger={call.isCallbackPending}
            title={joinLabels([
              getCallKindLabel(t, call),
              formatCallDuration(t, call.durationSec),
              call.isCallbackPending && t('calls.notCalledBack'),
            ])}
            subtitle={joinLabels([formatDay(startedAt, now), formatTime(startedAt)])}
          />
          {number !== '' && (
            <ListRow
              icon="call-outline"
              title={formatPhoneNumber(number)}
              subtitle={t('calls.number')}
              trailing={copyButton}
            />
          )}
          <ListRow icon="headset-outline" title={userName} subtitle={t('roles.agent')} />
        </FieldCard>
        <CallOutcomeCard call={call} />
      </ScrollArea>
    </Screen>
  );
}
