import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** Returns the action that submits a code through the thunk `verifyCode`. */
export function useSecondFactor(verifyCode) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useAsyncAction(
    async (code) => {
      const { session, recoveryCodes } = await dispatch(verifyCode(code));
      if (recoveryCodes) {
        navigation.reset({ routes: [{ name: 'SaveRecoveryCodes', params: { session, recoveryCodes } }] });
      }
    },
    { isErrorInline: true },
  );
}
