import { fillReplyVariables, findShortcutQuery, searchSavedReplies } from './savedReplies.js';

test('fills in the names of the contact and the agent', () => {
  const body = 'Hi {contact_first_name} ({contact_name}), I am {agent_first_name}. {agent_name}';

  expect(fillReplyVariables(body, { contactName: 'Elif Şahin', agentName: 'Ada Kaya' })).toBe(
    'Hi Elif (Elif Şahin), I am Ada. Ada Kaya',
  );
});

test.each(['', '+90 532 111 22 33', 'elif@example.org'])('omits the contact name "%s"', (contactName) => {
  expect(fillReplyVariables('Hi {contact_first_name}!', { contactName, agentName: 'Ada' })).toBe('Hi!');
});

test('does not expand a variable inside a name', () => {
  expect(fillReplyVariables('{contact_name}', { contactName: '$& {agent_name}', agentName: 'Ada' })).toBe(
    '$& {agent_name}',
  );
});

test('ranks a shortcut match before a body match', () => {
  const bodyMatch = { shortcut: 'bilgi', body: 'İade ücretsizdir' };
  const shortcutMatch = { shortcut: 'iade', body: '14 gün' };

  const matches = searchSavedReplies([bodyMatch, { shortcut: 'selam', body: 'Merhaba' }, shortcutMatch], 'İAD');

  expect(matches).toEqual([shortcutMatch, bodyMatch]);
});

test('finds a shortcut after other text', () => {
  expect(findShortcutQuery('Thanks! /ret')).toEqual({ searchText: 'ret', precedingText: 'Thanks! ' });
});

test.each(['24/7', 'https://example.org/', '/ret and more'])('finds no shortcut in "%s"', (text) => {
  expect(findShortcutQuery(text)).toBeNull();
});
