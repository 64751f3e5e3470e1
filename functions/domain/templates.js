// A stored template is `{ channelId, name, category, languages, updatedAt }`.

/** Matches `{{1}}` and `{{order_no}}`, and captures the variable's name. */
export const VARIABLE_PATTERN = /{{\s*(\w+)\s*}}/g;

export const MEDIA_HEADER_TYPES = ['image', 'video', 'document'];

const HEADER_TYPES = ['text', ...MEDIA_HEADER_TYPES];
const BUTTON_TYPES = ['quickReply', 'url', 'phone', 'copyCode', 'otp'];

/**
 * Returns one entry of a template's `languages`. The provider reviews each separately, so each has its own
 * `externalId`, `status` and `category`. `fields` needs `code`, `category` and `body`.
 * - `header` is null, `{ type: 'text', text }` or `{ type }` with one of MEDIA_HEADER_TYPES.
 * - A button is `{ type, text }`, with `url` or `phone` for those types.
 * - A card is `{ header, body, buttons }`.
 * - `samples` maps the keys of `listTemplateFields` to sample values. That of a media header is an id in `sampleFiles`.
 * - `draft` holds the editor's unsubmitted work, and `changedAt` the time of the last submission or review.
 */
export function createTemplateLanguage(fields) {
  return {
    externalId: null,
    status: 'draft',
    rejectReason: null,
    header: null,
    footer: '',
    buttons: [],
    cards: [],
    samples: {},
    sampleFiles: [],
    draft: null,
    authorId: null,
    reviewNote: '',
    changedAt: 0,
    ...fields,
  };
}

export function isNamedVariable(name) {
  return !/^\d+$/.test(name);
}

/** Returns each variable's name once, in the order of first use. */
export function listVariableNames(text) {
  return [...new Set([...text.matchAll(VARIABLE_PATTERN)].map(([, name]) => name))];
}

export function hasKnownParts({ header, buttons, hasUnknownComponent }) {
  const hasKnownHeader = !header || HEADER_TYPES.includes(header.type);
  return hasKnownHeader && !hasUnknownComponent && buttons.every(({ type }) => BUTTON_TYPES.includes(type));
}

/** Returns the approved languages, except those with a part that Dostika cannot fill, such as a catalogue button. */
export function listSendableLanguages({ languages }) {
  return languages.filter(
    (language) => language.status === 'approved' && [language, ...language.cards].every(hasKnownParts),
  );
}

export function isRefusedByCustomer({ category }, { hasStoppedMarketing }) {
  return category === 'marketing' && Boolean(hasStoppedMarketing);
}
