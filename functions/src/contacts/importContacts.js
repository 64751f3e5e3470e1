import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { IMPORT_BATCH_SIZE } from '@dostika/domain/contactImport';
import {
  findDuplicate,
  indexAddresses,
  isWithinContactLimits,
  mergeContactFields,
} from '@dostika/domain/contactMerging';
import { importedContactSchema } from '@dostika/domain/contactRows';
import { normalizeSearchText } from '@dostika/domain/searchText';
import * as z from 'zod/mini';

import { commitWithRetry } from '../database/commitWithRetry.js';
import { decodeSnapshot } from '../database/documents.js';
import { saveCompany } from './companyWrites.js';
import { saveImportedContacts } from './contactWrites.js';
import { loadAddressLookups, loadCompanies, loadContacts } from './loadImportMatches.js';

// A draft is a contact as the batch has changed it so far, with its `snapshot` when it is stored.
async function loadDrafts(context, contacts, lookupsByAddress) {
  const holderIds = [...lookupsByAddress.values()].map((lookup) => lookup.get('contactId'));
  const snapshots = await loadContacts(
    context,
    [...contacts.map(({ contactId }) => contactId), ...holderIds].filter(Boolean),
  );

  const contactsById = new Map();
  for (const snapshot of snapshots) {
    const draft = { ...decodeSnapshot(snapshot), snapshot };
    [draft.id, ...(draft.mergedContactIds ?? [])].forEach((id) => contactsById.set(id, draft));
  }
  const holders = [...lookupsByAddress].map(([address, lookup]) => [
    address,
    contactsById.get(lookup.get('contactId')),
  ]);
  return { contactsById, contactsByAddress: new Map(holders.filter(([, draft]) => draft)) };
}

/** Creates or extends the draft of `contact`. Returns its `outcome`, and `changedDraft` when there is one. */
function applyContact(contact, drafts) {
  const { contactId, ...fields } = { ...contact, companyId: null };
  const match = findDuplicate(contact, drafts);
  if (!match) {
    const draft = { ...fields, id: contactId ?? randomUUID() };
    drafts.contactsById.set(draft.id, draft);
    indexAddresses(draft, drafts.contactsByAddress);
    return { outcome: 'created', changedDraft: draft };
  }

  const mergedFields = mergeContactFields(match, fields);
  if (isDeepStrictEqual(mergedFields, mergeContactFields(match, match))) {
    return { outcome: 'unchanged' };
  }
  if (!isWithinContactLimits(mergedFields)) {
    return { outcome: 'too-many' };
  }
  Object.assign(match, mergedFields);
  indexAddresses(match, drafts.contactsByAddress);
  return { outcome: 'updated', changedDraft: match };
}

/** Sets `companyId` on each draft that has only a company's name, and creates the companies that do not exist. */
async function linkCompanies(context, batch, drafts) {
  const unlinkedDrafts = drafts.filter(({ companyId, companyName }) => companyName && !companyId);
  const snapshotsByName = await loadCompanies(
    context,
    unlinkedDrafts.map(({ companyName }) => companyName),
  );
  const createdNamesById = new Map();

  for (const draft of unlinkedDrafts) {
    const snapshot = snapshotsByName.get(normalizeSearchText(draft.companyName));
    if (!snapshot.exists && !createdNamesById.has(snapshot.id)) {
      saveCompany(context, batch, snapshot, { name: draft.companyName });
      createdNamesById.set(snapshot.id, draft.companyName);
    }
    draft.companyId = snapshot.id;
    draft.companyName = snapshot.get('name') ?? createdNamesById.get(snapshot.id);
  }
}

/**
 * Commits one batch of an import. It only adds to stored contacts, so a repeated batch changes nothing.
 * Returns `{ outcomes }`: `created`, `updated`, `unchanged` or `too-many` for each contact.
 */
export const importContacts = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ contacts: z.array(importedContactSchema).check(z.maxLength(IMPORT_BATCH_SIZE)) }),

  handleRequest({ contacts }, context) {
    return commitWithRetry(context.firestore, async (batch) => {
      const lookupsByAddress = await loadAddressLookups(context, contacts);
      const drafts = await loadDrafts(context, contacts, lookupsByAddress);
      const results = contacts.map((contact) => applyContact(contact, drafts));

      const changedDrafts = [...new Set(results.map(({ changedDraft }) => changedDraft).filter(Boolean))];
      await linkCompanies(context, batch, changedDrafts);
      saveImportedContacts(context, batch, changedDrafts, {
        lookupsByAddress,
        contactsByAddress: drafts.contactsByAddress,
      });
      return { outcomes: results.map(({ outcome }) => outcome) };
    });
  },
};
