import { extensionSchema, nameSchema, roleSchema } from '@dostika/domain/administrationSchemas';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import * as z from 'zod/mini';

import Banner from '../../../components/Banner';
import FormTextField from '../../../components/FormTextField';
import { useLiveForm } from '../../../hooks/useLiveForm';
import { useToast } from '../../../hooks/useToast';
import { saveUser } from '../../../store/administration/administrationThunks';
import { selectUsersById } from '../../../store/workspace/workspaceSelectors';
import AdminForm from '../components/AdminForm';
import RoleField from '../components/RoleField';
import UserAccessRows from '../components/UserAccessRows';

const userSchema = z.object({ name: nameSchema, extension: extensionSchema, role: roleSchema });

export default function UserScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const user = useSelector(selectUsersById)[route.params.userId];
  const form = useLiveForm(userSchema, { name: user.name, extension: user.extension, role: user.role });

  async function submitUser(values) {
    await dispatch(saveUser(user, values));
    showToast(t('people.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <AdminForm title={user.name} form={form} onSubmit={submitUser}>
      {user.status === 'deactivated' && (
        <Banner tone="warning" title={t('user.deactivated')} message={t('user.deactivatedHint')} />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('user.name')}
        hint={user.email}
        autoCapitalize="words"
      />
      <FormTextField control={form.control} name="extension" label={t('user.extension')} inputMode="numeric" />
      <RoleField control={form.control} label={t('user.roleWithWarning')} />
      <UserAccessRows user={user} />
    </AdminForm>
  );
}
