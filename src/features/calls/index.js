import CallOutcomeScreen from './screens/CallOutcomeScreen';
import CallScreen from './screens/CallScreen';
import DialpadScreen from './screens/DialpadScreen';
import OutcomeCodesScreen from './screens/OutcomeCodesScreen';
import PbxConnectionScreen from './screens/PbxConnectionScreen';
import PhoneSystemScreen from './screens/PhoneSystemScreen';

export { default as CallHost } from './components/CallHost';
export { default as CallsTabBadge } from './components/CallsTabBadge';
export { default as CallStrip } from './components/CallStrip';
export { default as CallsScreen } from './screens/CallsScreen';

export const CALL_SCREENS = {
  Call: CallScreen,
  CallOutcome: CallOutcomeScreen,
  Dialpad: DialpadScreen,
  OutcomeCodes: OutcomeCodesScreen,
  PbxConnection: PbxConnectionScreen,
  PhoneSystem: PhoneSystemScreen,
};
