import { getSortName } from '@dostika/domain/contacts';
import { normalizeSearchText } from '@dostika/domain/searchText';
import { splitIntoChunks } from '@dostika/domain/splitIntoChunks';

import { MAX_IN_FILTER_LENGTH } from '../database/queryLimits.js';
import { createLookupId, getContactAddressRef, getContactRef } from '../database/references.js';
import { getCompanyRef } from './companyWrites.js';

/** Takes a Map of document references, and returns a Map of their snapshots under the same keys. */
async function getSnapshots(firestore, refsByKey) {
  const snapshots = refsByKey.size > 0 ? await firestore.getAll(...refsByKey.values()) : [];
  return new Map([...refsByKey.keys()].map((key, index) => [key, snapshots[index]]));
}

async function queryAnyOf(collectionRef, field, operator, values) {
  const queries = splitIntoChunks(values, MAX_IN_FILTER_LENGTH).map((chunk) =>
    collectionRef.where(field, operator, chunk).get(),
  );
  return (await Promise.all(queries)).flatMap(({ docs }) => docs);
}

/** Returns the lookup snapshot of each phone and email of `contacts`, by address. */
export function loadAddressLookups({ firestore, workspaceRef }, contacts) {
  const entries = contacts.flatMap(({ phones, emails }) => [
    ...phones.map((phone) => [phone, getContactAddressRef(workspaceRef, ['phone', phone])]),
    ...emails.map((email) => [email, getContactAddressRef(workspaceRef, ['email', email])]),
  ]);
  return getSnapshots(firestore, new Map(entries));
}

/** Returns one snapshot for each stored contact that has one of `contactIds`, or was merged with one of them. */
export async function loadContacts({ firestore, workspaceRef }, contactIds) {
  const refsById = new Map(contactIds.map((id) => [id, getContactRef(workspaceRef, id)]));
  const snapshots = [...(await getSnapshots(firestore, refsById)).values()];
  const missingIds = snapshots.filter(({ exists }) => !exists).map(({ id }) => id);
  const mergeTargets = await queryAnyOf(
    workspaceRef.collection('contacts'),
    'mergedContactIds',
    'array-contains-any',
    missingIds,
  );
  const storedSnapshots = [...snapshots.filter(({ exists }) => exists), ...mergeTargets];
  return [...new Map(storedSnapshots.map((snapshot) => [snapshot.id, snapshot])).values()];
}

/**
 * Returns a company snapshot for each of `names`, by normalized name. A new company's id derives from its name, so
 * that concurrent imports create it once.
 */
export async function loadCompanies({ firestore, workspaceRef }, names) {
  const matches = await queryAnyOf(workspaceRef.collection('companies'), 'sortName', 'in', [
    ...new Set(names.map(getSortName)),
  ]);
  const matchesByName = new Map(matches.map((snapshot) => [normalizeSearchText(snapshot.get('name')), snapshot]));
  const newNames = names.map(normalizeSearchText).filter((name) => !matchesByName.has(name));
  const newRefs = new Map(newNames.map((name) => [name, getCompanyRef(workspaceRef, createLookupId('company', name))]));
  return new Map([...matchesByName, ...(await getSnapshots(firestore, newRefs))]);
}
