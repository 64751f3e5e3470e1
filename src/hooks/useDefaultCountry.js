import { PHONE_COUNTRIES } from '@dostika/domain/phoneNumbers';
import { getLocales } from 'expo-localization';
import { useSelector } from 'react-redux';

import { selectWorkspace } from '../store/workspace/workspaceSelectors';

const FALLBACK_COUNTRY = 'TR';

/** Returns the country of national phone numbers: the workspace's, or the device's until the workspace has loaded. */
export function useDefaultCountry() {
  const workspaceCountry = useSelector((state) => selectWorkspace(state)?.defaultCountry);
  const country = workspaceCountry ?? getLocales()[0].regionCode;
  return PHONE_COUNTRIES.includes(country) ? country : FALLBACK_COUNTRY;
}
