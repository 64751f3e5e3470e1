import * as z from 'zod/mini';

import { createRequiredTextSchema } from './schemas.js';
import { normalizeSearchText } from './searchText.js';

export const MAX_SAVED_REPLY_COUNT = 200;
export const MAX_SHORTCUT_LENGTH = 30;
export const REPLY_VARIABLES = ['contact_first_name', 'contact_name', 'agent_first_name', 'agent_name'];

const MAX_BODY_LENGTH = 4096;
const VARIABLE_PATTERN = /( ?)\{(\w+)\}/g;
const SHORTCUT_QUERY_PATTERN = /(^|\s)\/([^\s/]*)$/;

function hasOnlyKnownVariables(body) {
  return [...body.matchAll(VARIABLE_PATTERN)].every(([, , name]) => REPLY_VARIABLES.includes(name));
}

export const savedReplySchema = z.object({
  shortcut: createRequiredTextSchema(MAX_SHORTCUT_LENGTH).check(z.regex(/^[^\s/]*$/, 'invalid-shortcut')),
  body: createRequiredTextSchema(MAX_BODY_LENGTH).check(z.refine(hasOnlyKnownVariables, 'unknown-reply-variable')),
});

function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

/** A `contactName` that is a phone number or an address counts as empty, and removes the space before its variable. */
export function fillReplyVariables(body, { contactName, agentName }) {
  const knownName = /\p{L}/u.test(contactName) && !contactName.includes('@') ? contactName : '';
  const valuesByName = new Map([
    ['contact_first_name', getFirstName(knownName)],
    ['contact_name', knownName],
    ['agent_first_name', getFirstName(agentName)],
    ['agent_name', agentName],
  ]);
  return body.replace(VARIABLE_PATTERN, (match, space, name) => {
    const value = valuesByName.get(name);
    return value ? space + value : '';
  });
}

/** Returns the replies whose shortcut starts with `searchText`, then those that contain it anywhere. */
export function searchSavedReplies(replies, searchText) {
  const term = normalizeSearchText(searchText.trim().replace(/^\//, ''));
  const getRank = ({ shortcut }) => (normalizeSearchText(shortcut).startsWith(term) ? 0 : 1);
  return replies
    .filter(({ shortcut, body }) => normalizeSearchText(`${shortcut} ${body}`).includes(term))
    .sort((first, second) => getRank(first) - getRank(second) || first.shortcut.localeCompare(second.shortcut));
}

/** Returns `{ searchText, precedingText }` when the last word of `text` starts with a slash, otherwise null. */
export function findShortcutQuery(text) {
  const match = SHORTCUT_QUERY_PATTERN.exec(text);
  return match && { searchText: match[2], precedingText: text.slice(0, match.index) + match[1] };
}
