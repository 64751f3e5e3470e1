import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ActionSheet from '../../../components/ActionSheet';
import ConfirmDialog from '../../../components/ConfirmDialog';
import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/ScreenHeader';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { selectHasRole } from '../../../store/session/sessionSlice';

/**
 * The header of a contact or company: Edit, Delete for admins and, with `onMerge`, Merge for supervisors.
 * `createDeletion` returns the deleting thunk.
 */
export default function RecordHeader({ name, deleteLabel, deleteMessage, createDeletion, onMerge, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canDelete = useSelector((state) => selectHasRole(state, 'admin'));
  const canMerge = useSelector((state) => selectHasRole(state, 'supervisor')) && Boolean(onMerge);
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);
  const deletion = useDeleteRecord(name, createDeletion);

  const actions = (
    <>
      <IconButton icon="create-outline" label={t('common.edit')} onPress={onEdit} />
      {(canMerge || canDelete) && (
        <IconButton icon="ellipsis-vertical" label={t('common.moreOptions')} onPress={() => setOpenOverlay('menu')} />
      )}
    </>
  );
  return (
    <>
      <ScreenHeader onBack={navigation.goBack} actions={actions} />
      {openOverlay === 'menu' && (
        <ActionSheet
          actions={[
            canMerge && { label: t('contactMerge.action'), icon: 'git-merge-outline', onPress: onMerge },
            canDelete && {
              label: deleteLabel,
              icon: 'trash-outline',
              isDanger: true,
              onPress: () => setOpenOverlay('deletion'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'deletion' && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('records.deleteTitle', { name })}
          message={deleteMessage}
          confirmLabel={t('common.delete')}
          isPending={deletion.isPending}
          errorText={deletion.errorText}
          onConfirm={deletion.runAction}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
