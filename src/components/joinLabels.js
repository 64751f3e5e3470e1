/** Joins `labels` into one line, and skips falsy entries. */
export function joinLabels(labels) {
  return labels.filter(Boolean).join(' · ');
}
