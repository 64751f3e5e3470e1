import { createTemplateDraft } from '@dostika/domain/templateDrafts';

import { insertButton, insertVariable, readDraft } from './draftFormValues';

test('a variable inserted before another renumbers it and moves its sample', () => {
  expect(insertVariable({ body: 'Hi , order {{1}}.', bodySamples: ['58'] }, 3)).toEqual({
    body: 'Hi {{1}}, order {{2}}.',
    bodySamples: ['', '58'],
  });
});

test('a new quick reply goes beside the other quick replies', () => {
  const buttons = insertButton([{ type: 'quickReply' }, { type: 'url' }], 'quickReply');

  expect(buttons.map(({ type }) => type)).toEqual(['quickReply', 'quickReply', 'url']);
});

test('the draft of a verification code omits the text that the form still holds', () => {
  const values = createTemplateDraft({ category: 'authentication', body: 'Hello', footer: 'Bye' });

  expect(readDraft(values)).toMatchObject({ body: '', footer: '' });
});
