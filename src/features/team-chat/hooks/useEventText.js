import { useTranslation } from 'react-i18next';

import { useUserNameLookup } from '../../../hooks/useUserNameLookup';

/** Returns `getEventText(message)`, the sentence for a change to a group. */
export function useEventText() {
  const { t } = useTranslation();
  const getUserName = useUserNameLookup();

  return ({ authorId, details: { eventName, name, userIds = [] } }) =>
    t([`teamChat.events.${eventName}`, 'messageTypes.event'], {
      actor: getUserName(authorId),
      members: userIds.map(getUserName).join(', '),
      name,
    });
}
