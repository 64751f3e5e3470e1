import { getSortName } from '@dostika/domain/contacts';

import { addJob } from '../jobs/addJob.js';
import { createIndexedRecord, updateIndexedRecord } from '../search/indexedRecords.js';

export function getCompanyRef(workspaceRef, companyId) {
  return workspaceRef.collection('companies').doc(companyId);
}

/** Creates or updates the company of `snapshot` in a `commitWithRetry` batch. */
export function saveCompany(context, batch, snapshot, fields) {
  const name = fields.name ?? snapshot.get('name');
  const changes = { ...fields, sortName: getSortName(name) };
  if (!snapshot.exists) {
    createIndexedRecord(context, batch, snapshot.ref, { domain: null, notes: '', ...changes });
    return;
  }
  updateIndexedRecord(context, batch, snapshot, changes);
  if (name !== snapshot.get('name')) {
    addJob(batch, context, 'companyRenamed', { companyId: snapshot.id });
  }
}
