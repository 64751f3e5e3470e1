import { createInboundCallId, getCallbackTaskId } from './calls.js';
import { documentIdSchema } from './schemas.js';

test('the longest PBX call id gives a valid id for its callback task', () => {
  const taskId = getCallbackTaskId(createInboundCallId('104', `${'c'.repeat(244)}@pbx.example`));

  expect(documentIdSchema.safeParse(taskId).success).toBe(true);
});
