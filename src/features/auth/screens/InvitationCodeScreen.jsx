import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { runOperation } from '../../../store/operations/runOperation';
import CodeEntryScreen from '../components/CodeEntryScreen';

/** An invitation link opens this screen with its `code`. */
export default function InvitationCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const lookup = useAsyncAction(
    async (code) => {
      const invitation = await dispatch(runOperation('getInvitation', { code }));
      navigation.navigate('AcceptInvitation', { ...invitation, code });
    },
    { isErrorInline: true },
  );

  return (
    <CodeEntryScreen
      title={t('invitation.codeTitle')}
      message={t('invitation.codeMessage')}
      label={t('invitation.code')}
      submitLabel={t('auth.continue')}
      initialCode={route.params?.code}
      action={lookup}
    />
  );
}
