import isDeepEqual from 'fast-deep-equal';

import { reportError } from '../../services/reportError';
import { convertToRequestError, RequestError } from '../../services/RequestError';
import { readJson, writeJson } from '../../services/storage/jsonStorage';
import { selectIsOnline } from '../device/deviceSlice';
import { runOperation } from '../operations/runOperation';
import { selectWorkspace } from '../workspace/workspaceSelectors';
import { registrationChanged } from './callsSlice';

const CREDENTIALS_KEY = 'sipCredentials';
const NO_ACCOUNT_REASONS = ['no-pbx', 'no-extension'];
const REGISTRATION_TIMEOUT_MS = 10000;
const REGISTRATION_POLL_INTERVAL_MS = 50;

/** Returns `connecting`, `registered`, or the reason why calls are impossible. */
export function selectRegistrationStatus(state) {
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  const workspace = selectWorkspace(state);
  return workspace && !workspace.pbx ? 'no-pbx' : state.calls.registrationStatus;
}

export function eraseSipCredentials() {
  return (dispatch, getState, { secureStorage }) => secureStorage.removeItem(CREDENTIALS_KEY).catch(reportError);
}

/** Registers with the stored credentials at once, because a caller may be waiting, and then with newer ones. */
export function connectSoftphone() {
  return async (dispatch, getState, { softphoneGateway, secureStorage }) => {
    const { session } = getState();
    const isSameSession = () => getState().session === session;
    const record = await readJson(secureStorage, CREDENTIALS_KEY).catch(reportError);
    const storedCredentials = record?.userId === session.userId ? record.credentials : null;
    if (storedCredentials && isSameSession()) {
      softphoneGateway.register(storedCredentials);
    }

    try {
      const credentials = await dispatch(runOperation('getSipCredentials'));
      if (isSameSession() && !isDeepEqual(credentials, storedCredentials)) {
        softphoneGateway.register(credentials);
        await writeJson(secureStorage, CREDENTIALS_KEY, { userId: session.userId, credentials }).catch(reportError);
      }
    } catch (error) {
      const { reason } = convertToRequestError(error);
      if (isSameSession() && (NO_ACCOUNT_REASONS.includes(reason) || !storedCredentials)) {
        softphoneGateway.unregister();
        dispatch(registrationChanged(reason));
        await dispatch(eraseSipCredentials());
      }
    }
  };
}

/** Resolves once the extension is registered, after another attempt if needed. Rejects with the reason otherwise. */
export function ensureRegistration() {
  return async (dispatch, getState) => {
    const getStatus = () => selectRegistrationStatus(getState());
    if (!['registered', 'offline', 'no-pbx'].includes(getStatus())) {
      await dispatch(connectSoftphone());
    }
    const deadline = Date.now() + REGISTRATION_TIMEOUT_MS;
    while (getStatus() === 'connecting' && Date.now() < deadline) {
      await new Promise((resolve) => setTimeout(resolve, REGISTRATION_POLL_INTERVAL_MS));
    }
    if (getStatus() !== 'registered') {
      throw new RequestError(getStatus() === 'connecting' ? 'pbx-unreachable' : getStatus());
    }
  };
}
