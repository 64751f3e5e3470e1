const COMBINING_MARK_PATTERN = /[\u0300-\u036F\u064B-\u065F]/g;

/** Removes case and diacritics, so that "isik" equals "Işık". */
export function normalizeSearchText(text) {
  return text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '').toLowerCase().replaceAll('ı', 'i').trim();
}
