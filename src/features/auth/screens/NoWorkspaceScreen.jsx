import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { RequestError } from '../../../services/RequestError';
import { fetchSignInState } from '../../../store/session/signInThunks';
import { getSignInRoute } from '../getSignInRoute';

export default function NoWorkspaceScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const recheck = useAsyncAction(async () => {
    const signInState = await dispatch(fetchSignInState());
    if (signInState.state === 'no-workspace') {
      throw new RequestError('no-workspace');
    }
    const route = getSignInRoute(signInState);
    if (navigation.isFocused()) {
      navigation.replace(route.name, route.params);
    }
  });

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <EmptyState
        icon="business-outline"
        title={t('auth.noWorkspaceTitle')}
        message={t('auth.noWorkspaceMessage')}
        action={{ label: t('auth.checkAgain'), isPending: recheck.isPending, onPress: recheck.runAction }}
      />
    </Screen>
  );
}
