// Times are Firestore timestamps in the database and epoch milliseconds everywhere else.

const TIME_FIELD_PATTERN = /^(at|start|end)$|At$/;

// Excludes class instances such as Firestore field values and buffers.
function isPlainObject(value) {
  return typeof value === 'object' && value !== null && Object.getPrototypeOf(value)?.constructor.name === 'Object';
}

function mapFields(value, convertField, fieldName = '') {
  if (Array.isArray(value)) {
    return value.map((element) => mapFields(element, convertField));
  }
  if (isPlainObject(value)) {
    return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, mapFields(child, convertField, key)]));
  }
  return convertField(value, fieldName);
}

/** Converts each number in a field named `at`, `<name>At`, `start` or `end` to a Date, which is stored as a timestamp. */
export function encodeFields(fields) {
  return mapFields(fields, (value, fieldName) =>
    typeof value === 'number' && TIME_FIELD_PATTERN.test(fieldName) ? new Date(value) : value,
  );
}

/** Converts each Firestore timestamp to epoch milliseconds. */
export function decodeFields(fields) {
  return mapFields(fields, (value) => (typeof value?.toMillis === 'function' ? Math.floor(value.toMillis()) : value));
}
