import { fetchTimeZones } from '../store/administration/administrationThunks';
import { useRequest } from './useRequest';

export function useTimeZones() {
  return useRequest(fetchTimeZones);
}
