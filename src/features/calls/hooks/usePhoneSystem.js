import { useRequest } from '../../../hooks/useRequest';
import { runOperation } from '../../../store/operations/runOperation';

export function usePhoneSystem() {
  return useRequest(runOperation, 'getPhoneSystem');
}
