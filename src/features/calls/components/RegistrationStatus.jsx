import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import { joinLabels } from '../../../components/joinLabels';
import StatusPill from '../../../components/StatusPill';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { translateError } from '../../../i18n/translateError';
import { ensureRegistration, selectRegistrationStatus } from '../../../store/calls/registrationThunks';
import { selectHasRole } from '../../../store/session/sessionSlice';
import { selectCapabilities, selectCurrentUser } from '../../../store/workspace/workspaceSelectors';
import { SPACING } from '../../../theme/metrics';
import MicrophoneBanner from './MicrophoneBanner';

const PILLS_BY_STATUS = {
  registered: { icon: 'checkmark-circle', tone: 'accent' },
  connecting: { icon: 'sync', tone: 'neutral' },
  offline: { icon: 'cloud-offline', tone: 'neutral' },
  doNotDisturb: { icon: 'moon', tone: 'warning' },
  unavailable: { icon: 'alert-circle', tone: 'danger' },
};
const SETUP_REASONS = ['no-pbx', 'no-extension', 'wrong-sip-credentials'];

/** Whether the user can make and receive calls and, if not, what to do about it. */
export default function RegistrationStatus() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const status = useSelector(selectRegistrationStatus);
  const { extension, availability } = useSelector(selectCurrentUser) ?? {};
  const isAdmin = useSelector((state) => selectHasRole(state, 'admin'));
  const isRelayMissing = useSelector((state) => selectCapabilities(state)?.hasPushRelay === false);
  const retry = useAsyncAction(() => dispatch(ensureRegistration()));
  const isRegistered = status === 'registered';
  const hasProblem = !(status in PILLS_BY_STATUS);

  function getPillName() {
    if (hasProblem) {
      return 'unavailable';
    }
    return isRegistered && availability === 'offline' ? 'doNotDisturb' : status;
  }

  function getProblemAction() {
    if (!SETUP_REASONS.includes(status)) {
      return { label: t('common.retry'), onPress: retry.runAction };
    }
    return isAdmin ? { label: t('calls.setUp'), onPress: () => navigation.navigate('PhoneSystem') } : null;
  }

  const pillName = getPillName();
  return (
    <View style={styles.status}>
      <View style={styles.pill}>
        <StatusPill
          {...PILLS_BY_STATUS[pillName]}
          maxWidth="100%"
          label={joinLabels([extension && t('calls.extension', { extension }), t(`calls.registration.${pillName}`)])}
        />
      </View>
      {isRegistered && isRelayMissing && (
        <AppText size="caption" color="textSecondary">
          {t('calls.noRelay')}
        </AppText>
      )}
      {isRegistered && <MicrophoneBanner />}
      {hasProblem && (
        <Banner tone="warning" message={translateError(t, { reason: status })} action={getProblemAction()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  pill: { flexDirection: 'row' },
});
