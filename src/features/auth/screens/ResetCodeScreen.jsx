import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { runOperation } from '../../../store/operations/runOperation';
import CodeEntryScreen from '../components/CodeEntryScreen';
import { getSignInRoute } from '../getSignInRoute';

export default function ResetCodeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const redemption = useAsyncAction(
    async (code) => {
      const route = getSignInRoute(await dispatch(runOperation('redeemMfaResetCode', { code })));
      navigation.navigate(route.name, route.params);
    },
    { isErrorInline: true },
  );

  return (
    <CodeEntryScreen
      title={t('resetCode.title')}
      message={t('resetCode.message')}
      label={t('resetCode.label')}
      submitLabel={t('auth.continue')}
      action={redemption}
    />
  );
}
