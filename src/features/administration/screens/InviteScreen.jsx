import { invitationsSchema, splitEmailAddresses } from '@dostika/domain/administrationSchemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import ChecklistField from '../../../components/ChecklistField';
import FormLayout from '../../../components/FormLayout';
import FormTextField from '../../../components/FormTextField';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useTeams } from '../../../hooks/useTeams';
import { runOperation } from '../../../store/operations/runOperation';
import { selectWorkspace } from '../../../store/workspace/workspaceSelectors';
import AdminForm from '../components/AdminForm';
import LanguageField from '../components/LanguageField';
import RoleField from '../components/RoleField';

const MAX_ADDRESS_TEXT_LENGTH = 5000;

// The addresses are one text field, so an error in any of them belongs to that field.
function resolveInvitations(values) {
  const { data = {}, error } = invitationsSchema.safeParse({ ...values, emails: splitEmailAddresses(values.emails) });
  const errorEntries = (error?.issues ?? []).map(({ path, code, message }) => [path[0], { type: code, message }]);
  return { values: data, errors: Object.fromEntries(errorEntries) };
}

function InvitationResults({ results, onDone }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('invite.title')} onBack={onDone} />
      <FormLayout footer={<Button label={t('invite.viewInvitations')} onPress={onDone} />}>
        <RowGroup label={t('invite.emails')}>
          {results.map(({ email, outcome }) => (
            <ListRow
              key={email}
              leading={
                outcome === 'sent' ? (
                  <IconTile icon="checkmark" />
                ) : (
                  <IconTile icon="alert-circle-outline" tone="warning" />
                )
              }
              title={email}
              subtitle={t(`invite.outcomes.${outcome}`)}
            />
          ))}
        </RowGroup>
      </FormLayout>
    </Screen>
  );
}

export default function InviteScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const teams = useTeams();
  const language = useSelector(selectWorkspace)?.defaultLanguage ?? i18n.language;
  const [results, setResults] = useState(null);
  const form = useForm({
    resolver: resolveInvitations,
    defaultValues: { emails: '', role: 'agent', teamIds: [], extension: '', language },
  });

  async function sendInvitations(input) {
    setResults((await dispatch(runOperation('inviteUsers', input))).results);
  }

  if (results) {
    return (
      <InvitationResults
        results={results}
        onDone={() => navigation.popTo('People', { tab: 'invitations', changedAt: Date.now() })}
      />
    );
  }
  return (
    <AdminForm title={t('invite.title')} form={form} submitLabel={t('invite.send')} onSubmit={sendInvitations}>
      <FormTextField
        multiline
        control={form.control}
        name="emails"
        label={t('invite.emails')}
        hint={t('invite.emailsHint')}
        maxLength={MAX_ADDRESS_TEXT_LENGTH}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleField control={form.control} label={t('user.role')} />
      {teams.length > 0 && (
        <ChecklistField
          control={form.control}
          name="teamIds"
          label={t('people.tabs.teams')}
          records={teams}
          icon="people"
        />
      )}
      <FormTextField control={form.control} name="extension" label={t('user.extension')} inputMode="numeric" />
      <LanguageField control={form.control} name="language" label={t('settings.language')} />
    </AdminForm>
  );
}
