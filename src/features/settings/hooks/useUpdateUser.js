import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { updateCurrentUser } from '../../../store/workspace/workspaceThunks';

export function useUpdateUser() {
  const dispatch = useDispatch();
  return useAsyncAction((fields) => dispatch(updateCurrentUser(fields))).runAction;
}
