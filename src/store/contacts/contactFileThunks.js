import { formatContactsCsv } from '@dostika/domain/contactExport';
import { readContactTable } from '@dostika/domain/contactTable';
import { assertCsvSize } from '@dostika/domain/csv';

import { RequestError } from '../../services/RequestError';
import { runOperation } from '../operations/runOperation';

function throwFileError(cause) {
  throw new RequestError('file-unreadable', { cause });
}

/** Resolves to `{ fileName, headers, rows }`, or to null after a cancellation. */
export function pickContactTable() {
  return async (dispatch, getState, { mediaPicker, attachmentFiles }) => {
    const [file] = await mediaPicker.pickSingleDocument().catch(throwFileError);
    if (!file) {
      return null;
    }
    assertCsvSize(await attachmentFiles.getFileSize(file.uri).catch(throwFileError));
    const bytes = await attachmentFiles.readFileBytes(file.uri).catch(throwFileError);
    return { fileName: file.name, ...readContactTable(bytes) };
  };
}

export function importContacts(contacts) {
  return runOperation('importContacts', { contacts });
}

export function shareCsvFile(name, text) {
  return async (dispatch, getState, { attachmentFiles, generateId }) => {
    const file = { id: generateId(), name, mime: 'text/csv' };
    const uri = await attachmentFiles.writeTextFile(file, text).catch(throwFileError);
    await attachmentFiles.shareFile(uri, file);
  };
}

/** Opens the system's share sheet with a file of every contact. */
export function exportContacts() {
  return async (dispatch) => {
    const contacts = [];
    let cursor = null;
    do {
      const page = await dispatch(runOperation('exportContacts', { cursor }));
      contacts.push(...page.contacts);
      cursor = page.nextCursor;
    } while (cursor !== null);

    if (contacts.length === 0) {
      throw new RequestError('no-contacts-to-export');
    }
    contacts.sort((first, second) => (first.sortName > second.sortName ? 1 : -1));
    await dispatch(shareCsvFile('contacts.csv', formatContactsCsv(contacts)));
  };
}
