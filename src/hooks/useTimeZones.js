import { useTranslation } from 'react-i18next';

import { fetchTimeZones } from '../store/administration/administrationThunks';
import { useRequest } from './useRequest';

export function useTimeZones() {
  const { i18n } = useTranslation();

  return useRequest(fetchTimeZones, i18n.language);
}
