import { RequestError } from '../../services/RequestError';

const ROUTE_NAMES_BY_STATE = {
  'enrolment-required': 'Enrolment',
  'totp-required': 'Totp',
  'reset-code-required': 'ResetCode',
  'no-workspace': 'NoWorkspace',
};

/** Returns the route for a result of getSignInState. Throws for a state with no next step, such as `deactivated`. */
export function getSignInRoute({ state, enrolmentUri }) {
  if (!(state in ROUTE_NAMES_BY_STATE)) {
    throw new RequestError(state);
  }
  return { name: ROUTE_NAMES_BY_STATE[state], params: { enrolmentUri } };
}
