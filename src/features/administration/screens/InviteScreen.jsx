import { useTeams } from '../../../hooks/useTeams';
import { invitationsSchema, splitEmailAddresses } from '@dostika/domain/administrationSchemas';
import { useTeams } from '../../../hooks/useTeams';
import { useState } from 'react';
import { useTeams } from '../../../hooks/useTeams';
import { useForm } from 'react-hook-form';
import { useTeams } from '../../../hooks/useTeams';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../../hooks/useTeams';
import { useDispatch, useSelector } from 'react-redux';
import { useTeams } from '../../../hooks/useTeams';

import { useTeams } from '../../../hooks/useTeams';
import Button from '../../../components/Button';
import { useTeams } from '../../../hooks/useTeams';
import ChecklistField from '../../../components/ChecklistField';
import { useTeams } from '../../../hooks/useTeams';
import FormLayout from '../../../components/FormLayout';
import { useTeams } from '../../../hooks/useTeams';
import FormTextField from '../../../components/FormTextField';
import { useTeams } from '../../../hooks/useTeams';
import IconTile from '../../../components/IconTile';
import { useTeams } from '../../../hooks/useTeams';
import ListRow from '../../../components/ListRow';
import { useTeams } from '../../../hooks/useTeams';
import RowGroup from '../../../components/RowGroup';
import { useTeams } from '../../../hooks/useTeams';
import Screen from '../../../components/Screen';
import { useTeams } from '../../../hooks/useTeams';
import ScreenHeader from '../../../components/ScreenHeader';
import { useTeams } from '../../../hooks/useTeams';
import { runOperation } from '../../../store/operations/runOperation';
import { useTeams } from '../../../hooks/useTeams';
import { selectWorkspace } from '../../../store/workspace/workspaceSelectors';
import { useTeams } from '../../../hooks/useTeams';
import AdminForm from '../components/AdminForm';
import { useTeams } from '../../../hooks/useTeams';
import LanguageField from '../components/LanguageField';
import { useTeams } from '../../../hooks/useTeams';
import RoleField from '../components/RoleField';
import { useTeams } from '../../../hooks/useTeams';

import { useTeams } from '../../../hooks/useTeams';
const MAX_ADDRESS_TEXT_LENGTH = 5000;
import { useTeams } from '../../../hooks/useTeams';

import { useTeams } from '../../../hooks/useTeams';
// The addresses are one text field, so an error in any of them belongs to that field.
import { useTeams } from '../../../hooks/useTeams';
function resolveInvitations(values) {
import { useTeams } from '../../../hooks/useTeams';
  const { data = {}, error } = invitationsSchema.safeParse({ ...values, emails: splitEmailAddresses(values.emails) });
import { useTeams } from '../../../hooks/useTeams';
  const errorEntries = (error?.issues ?? []).map(({ path, code, message }) => [path[0], { type: code, message }]);
import { useTeams } from '../../../hooks/useTeams';
  return { values: data, errors: Object.fromEntries(errorEntries) };
import { useTeams } from '../../../hooks/useTeams';
}
import { useTeams } from '../../../hooks/useTeams';

import { useTeams } from '../../../hooks/useTeams';
function InvitationResults({ results, onDone }) {
import { useTeams } from '../../../hooks/useTeams';
  const { t } = useTranslation();
import { useTeams } from '../../../hooks/useTeams';

import { useTeams } from '../../../hooks/useTeams';
  return (
import { useTeams } from '../../../hooks/useTeams';
    <Screen>
import { useTeams } from '../../../hooks/useTeams';
      <ScreenHeader title={t('invite.title')} onBack={onDone} />
import { useTeams } from '../../../hooks/useTeams';
      <FormLayout footer={<Button label={t('invite.viewInvitations')} onPress={onDone} />}>
import { useTeams } from '../../../hooks/useTeams';
        <RowGroup label={t('invite.emails')}>
import { useTeams } from '../../../hooks/useTeams';
          {results.map(({ email, outcome }) => (
import { useTeams } from '../../../hooks/useTeams';
            <ListRow
import { useTeams } from '../../../hooks/useTeams';
              key={email}
import { useTeams } from '../../../hooks/useTeams';
              leading={
import { useTeams } from '../../../hooks/useTeams';
                outcome === 'sent' ? (
import { useTeams } from '../../../hooks/useTeams';
                  <IconTile icon="checkmark" />
import { useTeams } from '../../../hooks/useTeams';
                ) : (
import { useTeams } from '../../../hooks/useTeams';
                  <IconTile icon="alert-circle-outline" tone="warning" />
import { useTeams } from '../../../hooks/useTeams';
                )
import { useTeams } from '../../../hooks/useTeams';
              }
import { useTeams } from '../../../hooks/useTeams';
              title={email}
import { useTeams } from '../../../hooks/useTeams';
              subtitle={t(`invite.outcomes.${outcome}`)}
import { useTeams } from '../../../hooks/useTeams';
            />
import { useTeams } from '../../../hooks/useTeams';
          ))}
import { useTeams } from '../../../hooks/useTeams';
        </RowGroup>
import { useTeams } from '../../../hooks/useTeams';
      </FormLayout>
import { useTeams } from '../../../hooks/useTeams';
    </Screen>
import { useTeams } from '../../../hooks/useTeams';
  );
import { useTeams } from '../../../hooks/useTeams';
}
import { useTeams } from '../../../hooks/useTeams';

import { useTeams } from '../../../hooks/useTeams';
export default function InviteScreen({ navigation }) {
import { useTeams } from '../../../hooks/useTeams';
  const { t, i18n } = useTranslation();
import { useTeams } from '../../../hooks/useTeams';
  const dispatch = useDispatch();
import { useTeams } from '../../../hooks/useTeams';
  const teams = useTeams();
import { useTeams } from '../../../hooks/useTeams';
  const language = useSelector(selectWorkspace)?.defaultLanguage ?? i18n.language;
import { useTeams } from '../../../hooks/useTeams';
  const [results, setResults] = useState(null);
import { useTeams } from '../../../hooks/useTeams';
  const form = useForm({
import { useTeams } from '../../../hooks/useTeams';
    resolver: resolveInvitations,
import { useTeams } from '../../../hooks/useTeams';
    defaultValues: { emails: '', role: 'agent', teamIds: [], extension: '', language },
import { useTeams } from '../../../hooks/useTeams';
  });
import { useTeams } from '../../../hooks/useTeams';

import { useTeams } from '../../../hooks/useTeams';
  async function sendInvitations(input) {
import { useTeams } from '../../../hooks/useTeams';
    setResults((await dispatch(runOperation('inviteUsers', input))).results);
import { useTeams } from '../../../hooks/useTeams';
  }
import { useTeams } from '../../../hooks/useTeams';

import { useTeams } from '../../../hooks/useTeams';
  if (results) {
import { useTeams } from '../../../hooks/useTeams';
    return (
import { useTeams } from '../../../hooks/useTeams';
      <InvitationResults
import { useTeams } from '../../../hooks/useTeams';
        results={results}
import { useTeams } from '../../../hooks/useTeams';
        onDone={() => navigation.popTo('People', { tab: 'invitations', changedAt: Date.now() })}
import { useTeams } from '../../../hooks/useTeams';
      />
import { useTeams } from '../../../hooks/useTeams';
    );
import { useTeams } from '../../../hooks/useTeams';
  }
import { useTeams } from '../../../hooks/useTeams';
  return (
import { useTeams } from '../../../hooks/useTeams';
    <AdminForm title={t('invite.title')} form={form} submitLabel={t('invite.send')} onSubmit={sendInvitations}>
import { useTeams } from '../../../hooks/useTeams';
      <FormTextField
import { useTeams } from '../../../hooks/useTeams';
        multiline
import { useTeams } from '../../../hooks/useTeams';
        control={form.control}
import { useTeams } from '../../../hooks/useTeams';
        name="emails"
import { useTeams } from '../../../hooks/useTeams';
        label={t('invite.emails')}
import { useTeams } from '../../../hooks/useTeams';
        hint={t('invite.emailsHint')}
import { useTeams } from '../../../hooks/useTeams';
        maxLength={MAX_ADDRESS_TEXT_LENGTH}
import { useTeams } from '../../../hooks/useTeams';
        inputMode="email"
import { useTeams } from '../../../hooks/useTeams';
        autoCapitalize="none"
import { useTeams } from '../../../hooks/useTeams';
        autoCorrect={false}
import { useTeams } from '../../../hooks/useTeams';
      />
import { useTeams } from '../../../hooks/useTeams';
      <RoleField control={form.control} label={t('user.role')} />
import { useTeams } from '../../../hooks/useTeams';
      {teams.length > 0 && (
import { useTeams } from '../../../hooks/useTeams';
        <ChecklistField
import { useTeams } from '../../../hooks/useTeams';
          control={form.control}
import { useTeams } from '../../../hooks/useTeams';
          name="teamIds"
import { useTeams } from '../../../hooks/useTeams';
          label={t('people.tabs.teams')}
import { useTeams } from '../../../hooks/useTeams';
          records={teams}
import { useTeams } from '../../../hooks/useTeams';
          icon="people"
import { useTeams } from '../../../hooks/useTeams';
        />
import { useTeams } from '../../../hooks/useTeams';
      )}
import { useTeams } from '../../../hooks/useTeams';
      <FormTextField control={form.control} name="extension" label={t('user.extension')} inputMode="numeric" />
import { useTeams } from '../../../hooks/useTeams';
      <LanguageField control={form.control} name="language" label={t('settings.language')} />
import { useTeams } from '../../../hooks/useTeams';
    </AdminForm>
import { useTeams } from '../../../hooks/useTeams';
  );
import { useTeams } from '../../../hooks/useTeams';
}
