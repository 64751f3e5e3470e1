import { encodeFields } from '@dostika/domain/documentCodec';
import { listDraftFiles } from '@dostika/domain/templateDrafts';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { getDocument } from '../database/documents.js';
import { deleteStoredFile, getAttachmentRef } from './attachmentStore.js';

export const UPLOAD_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

const EXPIRED_UPLOAD_LIMIT = 200;
const UPLOAD_CONCURRENCY = 10;

/** Records in `batch` that the message or template at `referrerRef` holds `files`. */
export function addFileReferences({ workspaceRef }, batch, files, referrerRef) {
  for (const { id } of files) {
    batch.update(getAttachmentRef(workspaceRef, id), { referrerPaths: FieldValue.arrayUnion(referrerRef.path) });
  }
}

function listSampleFiles({ languages = [] }) {
  return languages.flatMap(({ sampleFiles, draft }) => [...sampleFiles, ...(draft ? listDraftFiles(draft) : [])]);
}

// A recorded reference can be stale: a throttled message is withdrawn, and a template's sample can be replaced.
async function retainOrDeleteUpload(services, snapshot) {
  const { firestore, getNow } = services;
  const referrerPaths = snapshot.get('referrerPaths') ?? [];
  const documents = await Promise.all(referrerPaths.map((path) => getDocument(firestore.doc(path))));
  const referrers = documents.filter(Boolean);
  const isUpload = ({ id }) => id === snapshot.id;

  if (referrers.some(({ attachments }) => attachments?.some(isUpload))) {
    await snapshot.ref.update({ expiresAt: null });
  } else if (referrers.flatMap(listSampleFiles).some(isUpload)) {
    await snapshot.ref.update(encodeFields({ expiresAt: getNow() + UPLOAD_RETENTION_MS }));
  } else {
    // The precondition fails when a message has taken the file since `snapshot` was read.
    const context = { ...services, workspaceRef: snapshot.ref.parent.parent };
    await deleteStoredFile(context, snapshot.id, { lastUpdateTime: snapshot.updateTime });
  }
}

/** Deletes the members' uploads that no message or template holds at their `expiresAt`. */
export async function deleteUnusedUploads(services) {
  const uploads = await services.firestore
    .collectionGroup('attachments')
    .where('expiresAt', '<=', new Date(services.getNow()))
    .limit(EXPIRED_UPLOAD_LIMIT)
    .get();
  await pMap(uploads.docs, (snapshot) => retainOrDeleteUpload(services, snapshot), {
    concurrency: UPLOAD_CONCURRENCY,
    stopOnError: false,
  });
}
