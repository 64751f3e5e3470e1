import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Avatar from '../../../components/Avatar';
import NavigationRow from '../../../components/NavigationRow';
import QueryList from '../../../components/QueryList';
import Sheet from '../../../components/Sheet';
import StatusPill from '../../../components/StatusPill';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import SipAccountForm from './SipAccountForm';

/** Each user's extension, in one list below `children`. */
export default function SipAccountList({ userIdsWithPassword, onChange, children }) {
  const { t } = useTranslation();
  const users = useSelector(selectActiveUsers);
  const [editedUser, setEditedUser] = useState(null);
  const hasPassword = ({ id }) => userIdsWithPassword.includes(id);

  function handleSaved() {
    setEditedUser(null);
    onChange();
  }

  function renderUser({ item: user }) {
    const { id, name, extension } = user;
    return (
      <NavigationRow
        leading={<Avatar id={id} name={name} size={40} />}
        title={name}
        subtitle={extension ? t('calls.extension', { extension }) : t('phoneSystem.noExtension')}
        trailing={!hasPassword(user) && <StatusPill tone="warning" label={t('phoneSystem.noPassword')} />}
        onPress={() => setEditedUser(user)}
      />
    );
  }

  return (
    <>
      <QueryList
        query={{ status: users.length > 0 ? 'ready' : 'loading', documents: users }}
        ListHeaderComponent={<>{children}</>}
        renderItem={renderUser}
      />
      {editedUser && (
        <Sheet title={editedUser.name} onClose={() => setEditedUser(null)}>
          <SipAccountForm user={editedUser} hasPassword={hasPassword(editedUser)} onSaved={handleSaved} />
        </Sheet>
      )}
    </>
  );
}
