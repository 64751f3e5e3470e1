import { documentIdSchema } from '@dostika/domain/schemas';
import { FieldPath } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { decodeSnapshot } from '../database/documents.js';

const PAGE_SIZE = 1000;

/** Returns `{ contacts, nextCursor }` in id order, in which a concurrent rename neither skips nor repeats a contact. */
export const exportContacts = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ cursor: z.nullish(documentIdSchema) }),

  async handleRequest({ cursor }, { workspaceRef }) {
    const query = workspaceRef
      .collection('contacts')
      .select('name', 'sortName', 'phones', 'emails', 'companyName', 'tags')
      .orderBy(FieldPath.documentId())
      .limit(PAGE_SIZE);
    const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
    return { contacts: docs.map(decodeSnapshot), nextCursor: docs.length === PAGE_SIZE ? docs.at(-1).id : null };
  },
};
