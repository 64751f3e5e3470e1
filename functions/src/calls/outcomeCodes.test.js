import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

async function createCodeFixture(workspaceFields) {
  const { admin, runOperationAs, listDocuments } = await backend.createWorkspace(workspaceFields);
  return {
    createCode: (label) => runOperationAs(admin, 'createOutcomeCode', { label }),
    updateCode: (code, changes) => runOperationAs(admin, 'updateOutcomeCode', { ...code, ...changes }),
    connectPbx: () =>
      runOperationAs(admin, 'savePhoneSystem', { webSocketUrl: 'wss://pbx.example', domain: 'pbx.example' }),
    listActiveLabels: async () =>
      (await listDocuments('outcomeCodes')).filter(({ active }) => active).map(({ label }) => label),
  };
}

test("the first phone system brings codes in the workspace's language", async () => {
  const { connectPbx, listActiveLabels } = await createCodeFixture({ defaultLanguage: 'tr' });

  await connectPbx();

  expect(await listActiveLabels()).toContain('Çözüldü');
});

test('renames a code', async () => {
  const { createCode, updateCode, listActiveLabels } = await createCodeFixture();

  await updateCode(await createCode('Sale'), { label: 'Order placed' });

  expect(await listActiveLabels()).toEqual(['Order placed']);
});

test('rejects a label that differs from another only in case', async () => {
  const { createCode } = await createCodeFixture();
  await createCode('Satış');

  await expect(createCode('SATIŞ')).rejects.toMatchObject({ details: { reason: 'duplicate-outcome-code' } });
});

test('rejects the deactivation of the last active code', async () => {
  const { createCode, updateCode } = await createCodeFixture();

  const request = updateCode(await createCode('Sale'), { active: false });

  await expect(request).rejects.toMatchObject({ details: { reason: 'last-outcome-code' } });
});

test('concurrent deactivations leave one active code', async () => {
  const { createCode, updateCode, listActiveLabels } = await createCodeFixture();
  const codes = [await createCode('Sale'), await createCode('Resolved')];

  await Promise.allSettled(codes.map((code) => updateCode(code, { active: false })));

  expect(await listActiveLabels()).toHaveLength(1);
});
