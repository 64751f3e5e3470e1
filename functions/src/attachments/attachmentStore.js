import { MAX_ATTACHMENT_BYTES, normalizeMime } from '@dostika/domain/attachments';
import { encodeFields } from '@dostika/domain/documentCodec';
import pMap from 'p-map';

import { commitWithRetry } from '../database/commitWithRetry.js';
import { getDocument } from '../database/documents.js';

// `attachments/{id}` holds a file's metadata and `attachmentContents/{contentId}/chunks` its bytes. A content document
// has `expiresAt` while no metadata points to it, so an interrupted upload is never visible and is removed later.

const CHUNK_BYTES = 900 * 1024;
const CHUNK_CONCURRENCY = 4;
const INCOMPLETE_RETENTION_MS = 60 * 60 * 1000;
const EXPIRED_CONTENT_LIMIT = 20;

export function getAttachmentRef(workspaceRef, attachmentId) {
  return workspaceRef.collection('attachments').doc(attachmentId);
}

function getContentsRef(workspaceRef) {
  return workspaceRef.collection('attachmentContents');
}

function mapChunks(contentRef, { start, end }, handleChunk) {
  const firstIndex = Math.floor(start / CHUNK_BYTES);
  const chunkCount = Math.floor(end / CHUNK_BYTES) - firstIndex + 1;
  return pMap(
    Array.from({ length: chunkCount }, (element, offset) => firstIndex + offset),
    (index) => handleChunk(contentRef.collection('chunks').doc(String(index)), index * CHUNK_BYTES),
    { concurrency: CHUNK_CONCURRENCY },
  );
}

/** Once `batch` commits, only the current members of that team thread can read the file. */
export function restrictFileToThread({ workspaceRef }, batch, attachmentId, teamThreadId) {
  batch.update(getAttachmentRef(workspaceRef, attachmentId), { teamThreadId });
}

/** Returns `{ id, contentId, mime, name, size, uploadedById, teamThreadId? }`, or null. */
export function findStoredFile({ workspaceRef }, attachmentId) {
  return getDocument(getAttachmentRef(workspaceRef, attachmentId));
}

/**
 * Stores the Buffer `bytes` and returns the stored file. A file is immutable: a known `id` returns the earlier one.
 * At `expiresAt`, `deleteUnusedUploads` deletes it unless something refers to it.
 */
export async function storeFile(context, { id, bytes, mime, name = null, uploadedById = null, expiresAt = null }) {
  const { firestore, workspaceRef, getNow } = context;
  if (bytes.length > MAX_ATTACHMENT_BYTES) {
    throw new RangeError(`Attachment ${id} has ${bytes.length} bytes; the limit is ${MAX_ATTACHMENT_BYTES}`);
  }
  const earlierFile = await findStoredFile(context, id);
  if (earlierFile) {
    return earlierFile;
  }

  const contentRef = getContentsRef(workspaceRef).doc();
  await contentRef.create(encodeFields({ expiresAt: getNow() + INCOMPLETE_RETENTION_MS }));
  await mapChunks(contentRef, { start: 0, end: bytes.length - 1 }, (chunkRef, byteOffset) =>
    chunkRef.set({ bytes: bytes.subarray(byteOffset, byteOffset + CHUNK_BYTES) }),
  );

  return commitWithRetry(firestore, async (batch) => {
    const concurrentFile = await findStoredFile(context, id);
    if (concurrentFile) {
      return concurrentFile;
    }
    const file = { contentId: contentRef.id, mime: normalizeMime(mime), name, size: bytes.length, uploadedById };
    batch.create(getAttachmentRef(workspaceRef, id), encodeFields({ ...file, createdAt: getNow(), expiresAt }));
    batch.update(contentRef, { expiresAt: null });
    return { ...file, id };
  });
}

/** Reads only the chunks that hold the bytes from `start` to `end`, inclusive. */
export async function readFileBytes({ workspaceRef }, file, { start = 0, end = file.size - 1 } = {}) {
  // Copying each chunk on arrival keeps the file in memory once instead of twice.
  const bytes = Buffer.alloc(end - start + 1);
  await mapChunks(getContentsRef(workspaceRef).doc(file.contentId), { start, end }, async (chunkRef, byteOffset) => {
    const chunk = (await chunkRef.get()).get('bytes');
    chunk.copy(bytes, Math.max(0, byteOffset - start), Math.max(0, start - byteOffset));
  });
  return bytes;
}

export async function deleteStoredFile(context, attachmentId, precondition = {}) {
  const { firestore, workspaceRef, getNow } = context;
  const file = await findStoredFile(context, attachmentId);
  if (file) {
    await firestore
      .batch()
      .delete(getAttachmentRef(workspaceRef, attachmentId), precondition)
      .update(getContentsRef(workspaceRef).doc(file.contentId), encodeFields({ expiresAt: getNow() }))
      .commit();
  }
}

/** A TTL policy would leave the chunks behind, because it does not delete subcollections. */
export async function deleteExpiredContents({ firestore, getNow }) {
  const expiredContents = await firestore
    .collectionGroup('attachmentContents')
    .where('expiresAt', '<=', new Date(getNow()))
    .limit(EXPIRED_CONTENT_LIMIT)
    .get();
  for (const { ref } of expiredContents.docs) {
    const chunkRefs = await ref.collection('chunks').listDocuments();
    await pMap(chunkRefs, (chunkRef) => chunkRef.delete(), { concurrency: CHUNK_CONCURRENCY });
    await ref.delete();
  }
}
