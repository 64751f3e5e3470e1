import * as z from 'zod/mini';

// At 4 bytes a character, a larger item could exceed Firestore's document limit.
export const MAX_EVENT_LENGTH = 200000;

export const UNSUPPORTED_CONTENT = { type: 'unsupported', body: '' };

/** Meta sends some ids as JSON numbers. */
export const externalIdSchema = z.pipe(
  z.union([z.string().check(z.minLength(1), z.maxLength(512)), z.number()]),
  z.transform(String),
);

export const optionalIdSchema = z.catch(z._default(z.nullable(externalIdSchema), null), null);

export const optionalTextSchema = z.catch(z._default(z.nullable(z.string()), null), null);

const listSchema = z._default(z.array(z.unknown()), []);

function createUnparsedEvent(payload, error) {
  const description = error.issues?.map(({ path, code }) => `${path.join('.')}: ${code}`).join('; ') ?? error.message;
  return { kind: 'unparsed', payload, description };
}

/** Returns `parseItem(item)`, or one `unparsed` event when it throws, so that a bad item cannot stop its batch. */
export function parseIsolated(item, parseItem) {
  try {
    return parseItem(item);
  } catch (error) {
    return [createUnparsedEvent(item, error)];
  }
}

/** Parses each item of `list`, which may be missing, to a list of events. */
export function parseEach(list, parseItem) {
  return parseIsolated(list, () => listSchema.parse(list).flatMap((item) => parseIsolated(item, parseItem)));
}

/** Completes a message `event` with `parsePayload(item)`. Its sender is known, so a bad item leaves a placeholder. */
export function completeMessageEvent(event, item, parsePayload) {
  try {
    const { length } = JSON.stringify(item);
    if (length > MAX_EVENT_LENGTH) {
      throw new RangeError(`The item has ${length} characters; the limit is ${MAX_EVENT_LENGTH}`);
    }
    return [{ ...event, ...parsePayload(item) }];
  } catch (error) {
    return [{ ...event, content: UNSUPPORTED_CONTENT }, createUnparsedEvent(item, error)];
  }
}

/** Converts epoch seconds. A missing, malformed or future value becomes `now`. */
export function parseEventTime(timestamp, now) {
  const time = Number(timestamp) * 1000;
  return time > 0 ? Math.min(time, now) : now;
}
