import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '../../../components/ActionSheet';
import ConfirmDialog from '../../../components/ConfirmDialog';
import IconTile from '../../../components/IconTile';
import NavigationRow from '../../../components/NavigationRow';
import QueryList from '../../../components/QueryList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useNow } from '../../../hooks/useNow';
import { useRequest } from '../../../hooks/useRequest';
import { useToast } from '../../../hooks/useToast';
import { useFormatters } from '../../../i18n/useFormatters';
import { fetchInvitations } from '../../../store/administration/administrationThunks';
import { runOperation } from '../../../store/operations/runOperation';

export default function InvitationList() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useDispatch();
  const showToast = useToast();
  const copyText = useCopyText();
  const now = useNow();
  const request = useRequest(fetchInvitations);
  const [selectedInvitation, setSelectedInvitation] = useState(null);
  const [revokedEmail, setRevokedEmail] = useState(null);

  const resend = useAsyncAction(async ({ email }) => {
    const { isEmailSent } = await dispatch(runOperation('resendInvitation', { email }));
    showToast(isEmailSent ? t('invite.outcomes.sent') : t('invite.outcomes.not-emailed'), { isError: !isEmailSent });
    request.retryLoad();
  });
  const revocation = useAsyncAction(
    async () => {
      await dispatch(runOperation('revokeInvitation', { email: revokedEmail }));
      setRevokedEmail(null);
      request.retryLoad();
    },
    { isErrorInline: true },
  );

  function renderInvitation({ item }) {
    const isExpired = item.validUntilAt <= now;
    const values = { role: t(`roles.${item.role}`), date: formatDate(item.validUntilAt, now) };
    return (
      <NavigationRow
        leading={<IconTile icon="mail-outline" tone={isExpired ? 'danger' : 'accent'} size={44} />}
        title={item.email}
        subtitle={isExpired ? t('invite.expired', values) : t('invite.validUntil', values)}
        onPress={() => setSelectedInvitation(item)}
      />
    );
  }

  function listActions(invitation) {
    return [
      invitation.code &&
        invitation.validUntilAt > now && {
          label: t('invite.copyCode'),
          icon: 'copy-outline',
          onPress: () => copyText(invitation.code),
        },
      { label: t('invite.resend'), icon: 'send-outline', onPress: () => resend.runAction(invitation) },
      {
        label: t('invite.revoke'),
        icon: 'close-circle-outline',
        isDanger: true,
        onPress: () => setRevokedEmail(invitation.email),
      },
    ];
  }

  return (
    <>
      <QueryList
        query={{ ...request, documents: request.result?.invitations ?? [] }}
        keyExtractor={({ email }) => email}
        emptyState={{ icon: 'mail-open-outline', title: t('invite.emptyTitle'), message: t('invite.emptyMessage') }}
        renderItem={renderInvitation}
      />
      {selectedInvitation && (
        <ActionSheet
          title={selectedInvitation.email}
          actions={listActions(selectedInvitation)}
          onClose={() => setSelectedInvitation(null)}
        />
      )}
      {revokedEmail && (
        <ConfirmDialog
          icon="close-circle-outline"
          title={t('invite.revokeTitle')}
          message={t('invite.revokeMessage', { email: revokedEmail })}
          confirmLabel={t('invite.revokeConfirm')}
          isPending={revocation.isPending}
          errorText={revocation.errorText}
          onConfirm={revocation.runAction}
          onCancel={() => setRevokedEmail(null)}
        />
      )}
    </>
  );
}
