import AcceptInvitationScreen from './screens/AcceptInvitationScreen';
import EnrolmentScreen from './screens/EnrolmentScreen';
import InvitationCodeScreen from './screens/InvitationCodeScreen';
import NoWorkspaceScreen from './screens/NoWorkspaceScreen';
import PasswordResetScreen from './screens/PasswordResetScreen';
import RecoveryCodeScreen from './screens/RecoveryCodeScreen';
import ResetCodeScreen from './screens/ResetCodeScreen';
import SaveRecoveryCodesScreen from './screens/SaveRecoveryCodesScreen';
import SignInScreen from './screens/SignInScreen';
import TotpScreen from './screens/TotpScreen';

export const AUTH_SCREENS = {
  SignIn: SignInScreen,
  PasswordReset: PasswordResetScreen,
  Enrolment: EnrolmentScreen,
  Totp: TotpScreen,
  RecoveryCode: RecoveryCodeScreen,
  SaveRecoveryCodes: SaveRecoveryCodesScreen,
  NoWorkspace: NoWorkspaceScreen,
  InvitationCode: InvitationCodeScreen,
  AcceptInvitation: AcceptInvitationScreen,
  ResetCode: ResetCodeScreen,
};
