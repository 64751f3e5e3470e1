import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { formatPhoneNumber, normalizePhoneNumber } from '@dostika/domain/phoneNumbers';
import { listHiddenNumberIds } from '@dostika/domain/whatsappPhones';
import { useState } from 'react';

import { useDefaultCountry } from '../../../hooks/useDefaultCountry';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { CHANNELS_QUERY } from '../../../store/workspace/workspaceQueries';

/** The state of the new conversation form. `pickerParams` is null until it names a reachable recipient. */
export function useRecipientChoice(initialContactId) {
  const defaultCountry = useDefaultCountry();
  const [contactId, setContactId] = useState(initialContactId ?? null);
  const [chosenPhone, choosePhone] = useState(null);
  const [channelId, chooseChannel] = useState(null);
  const [typedPhone, setTypedPhone] = useState({ number: '', country: defaultCountry });
  const contactQuery = useLiveDocument('contacts', contactId);
  const channelQuery = useLiveQuery(CHANNELS_QUERY);

  const contact = contactQuery.document;
  const channels = channelQuery.documents.filter(
    ({ type, status }) => getChannelPolicy(type).hasTemplates && status !== 'disconnected',
  );
  const channel = channels.find(({ id }) => id === channelId) ?? channels[0];
  const storedPhones = contact?.phones ?? [];
  const storedPhone = storedPhones.includes(chosenPhone) ? chosenPhone : storedPhones[0];
  const needsTypedPhone = !storedPhone && !(contact && listHiddenNumberIds(contact, channel?.id).length > 0);
  const phone = needsTypedPhone ? normalizePhoneNumber(typedPhone.number, typedPhone.country) : storedPhone;
  const isReachable = Boolean(channel) && phone !== null;

  return {
    contact,
    isContactLoading: contactId !== null && !contact && contactQuery.status === 'loading',
    chooseContact: (chosenContact) => setContactId(chosenContact?.id ?? null),
    channelQuery,
    channels,
    channel,
    chooseChannel,
    storedPhones,
    phone,
    choosePhone,
    needsTypedPhone,
    typedPhone,
    setTypedPhone,
    pickerParams: isReachable
      ? {
          channelId: channel.id,
          recipient: {
            name: contact?.name ?? formatPhoneNumber(phone),
            contactId: contact?.id,
            phone,
          },
        }
      : null,
  };
}
