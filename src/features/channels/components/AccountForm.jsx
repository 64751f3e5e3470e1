import { REGISTRATION_PIN_LENGTH, registrationPinSchema } from '@dostika/domain/channelSetup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ChoiceRow from '../../../components/ChoiceRow';
import FormLayout from '../../../components/FormLayout';
import RowGroup from '../../../components/RowGroup';
import SettingField from '../../../components/SettingField';
import StatusPill from '../../../components/StatusPill';
import { useOperationForm } from '../../../hooks/useOperationForm';
import { runOperation } from '../../../store/operations/runOperation';
import { useOpenConnectedChannel } from '../hooks/useOpenConnectedChannel';
import ChannelIcon from './ChannelIcon';

function isUnused({ isInWorkspace, isInOtherWorkspace }) {
  return !isInWorkspace && !isInOtherWorkspace;
}

export default function AccountForm({ type, grantId, accounts }) {
  const { t } = useTranslation();
  const [chosenAccount, setChosenAccount] = useState(accounts.find(isUnused) ?? accounts[0]);
  const { externalAccountId, needsPin, isInOtherWorkspace } = chosenAccount;
  const { control, saving, submitForm } = useOperationForm({
    schema: z.object(needsPin ? { pin: registrationPinSchema } : {}),
    defaultValues: { pin: '' },
    createRequest: ({ pin }) => runOperation('connectGrantedAccount', { grantId, externalAccountId, pin }),
    onSaved: useOpenConnectedChannel(),
  });
  const errorText = isInOtherWorkspace ? t('errors.account-in-use') : saving.errorText;

  const footer = (
    <>
      {errorText && <Banner message={errorText} />}
      <Button
        label={t('channelSetup.connectAccount')}
        isDisabled={isInOtherWorkspace}
        isPending={saving.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <FormLayout footer={footer}>
      <RowGroup label={t('channelSetup.sharedAccounts')}>
        {accounts.map((account) => (
          <ChoiceRow
            key={account.externalAccountId}
            leading={<ChannelIcon type={type} />}
            title={account.displayName}
            subtitle={account.accountLabel}
            trailing={!isUnused(account) && <StatusPill label={t('channelSetup.inUse')} />}
            isSelected={account.externalAccountId === externalAccountId}
            onPress={() => setChosenAccount(account)}
          />
        ))}
      </RowGroup>
      {needsPin && (
        <SettingField
          control={control}
          name="pin"
          label={t('channelSetup.pin')}
          hint={t('channelSetup.pinHint')}
          inputMode="numeric"
          maxLength={REGISTRATION_PIN_LENGTH}
        />
      )}
    </FormLayout>
  );
}
