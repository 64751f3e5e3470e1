import { formatCsv } from './csv.js';

const HEADERS = ['Name', 'Phone', 'Email', 'Company', 'Tags', 'Dostika ID'];
const LIST_ITEM_PATTERN = /\s*"((?:[^"]|"")*)"\s*(?=[,;|\n]|$)|[^,;|\n]+/g;
const GOOGLE_CONTACTS_SEPARATOR = ':::';

function formatListCell(items) {
  return items.map((item) => (/[,;|\n":]/.test(item) ? `"${item.replace(/"/g, '""')}"` : item)).join(', ');
}

/** Splits a cell that holds several phones, emails or tags. An item in quotes can contain a separator. */
export function parseListCell(cell) {
  return [...cell.matchAll(LIST_ITEM_PATTERN)]
    .flatMap(([item, quotedItem]) => quotedItem?.replace(/""/g, '"') ?? item.split(GOOGLE_CONTACTS_SEPARATOR))
    .map((item) => item.trim())
    .filter(Boolean);
}

export function formatContactsCsv(contacts) {
  const rows = contacts.map(({ id, name, phones, emails, companyName, tags }) => [
    name,
    formatListCell(phones),
    formatListCell(emails),
    companyName,
    formatListCell(tags),
    id,
  ]);
  return formatCsv([HEADERS, ...rows]);
}
