import { encodeFields } from '@dostika/domain/documentCodec';

/** Adds the calls that concern contacts and companies to a test workspace. */
export function createContactFixture(workspace) {
  const { services, workspaceRef, agent, runOperationAs, readDocument } = workspace;

  return {
    ...workspace,
    createContact: async (fields) =>
      (await runOperationAs(agent, 'createContact', { name: 'Ece Kaya', ...fields })).contactId,
    createCompany: async (fields) =>
      (await runOperationAs(agent, 'createCompany', { name: 'Marmara', ...fields })).companyId,
    updateContact: (contactId, changes) => runOperationAs(agent, 'updateContact', { contactId, changes }),
    readContact: (contactId) => readDocument(`contacts/${contactId}`),
    searchWorkspace: (query) => runOperationAs(agent, 'searchWorkspace', { query }),

    /** Stores `count` documents, each with the fields of `createFields(index)` and the id `<collectionName>-<index>`. */
    storeDocuments(collectionName, count, createFields) {
      const batch = services.firestore.batch();
      for (let index = 0; index < count; index += 1) {
        batch.set(
          workspaceRef.collection(collectionName).doc(`${collectionName}-${index}`),
          encodeFields(createFields(index)),
        );
      }
      return batch.commit();
    },
  };
}
