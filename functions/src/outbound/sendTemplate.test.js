import { createTemplate, DEMO_TEMPLATES } from '../../../dev/seed/demoTemplates.js';
import { createAttachmentClient } from '../../../tests/support/createAttachmentClient.js';
import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
const SHIPPING_VALUES = { header_1: '58190', body_1: 'Ece', body_2: 'Monday', button0_1: 'TR1' };

// The reply window of the fixture's conversation has closed.
async function createTemplateFixture(definition, channel) {
  const fixture = await createReplyFixture(backend, { at: Date.now() - 25 * 3600000 });
  const template = await createTemplate(fixture.workspaceRef, channel ?? fixture.channel, definition);
  return {
    ...fixture,
    sendTemplate: (values, { languageCode = 'en', attachments } = {}) =>
      fixture.sendReply({ body: '', attachments, template: { templateId: template.id, languageCode, values } }),
    getSentComponents: () => fixture.getAcceptedMessages()[0].body.template.components,
    async uploadPhoto() {
      const { id } = await createAttachmentClient(backend, fixture.agent).uploadFile({ mime: 'image/jpeg' });
      return { id };
    },
  };
}

test('the header, the body and a URL button each send their own {{1}}', async () => {
  const { sendTemplate, getSentComponents } = await createTemplateFixture(DEMO_TEMPLATES.orderShipped);

  await sendTemplate(SHIPPING_VALUES);

  expect(getSentComponents()).toMatchObject([
    { type: 'header', parameters: [{ text: '58190' }] },
    { type: 'body', parameters: [{ text: 'Ece' }, { text: 'Monday' }] },
    { type: 'button', sub_type: 'url', index: '0', parameters: [{ text: 'TR1' }] },
    { type: 'button', sub_type: 'quick_reply', index: '1' },
  ]);
});

test('a template that Meta no longer has is removed after its send fails', async () => {
  const fixture = await createTemplateFixture(DEMO_TEMPLATES.orderShipped);
  fixture.injectFault({ errorCode: 132001 });

  await fixture.sendTemplate(SHIPPING_VALUES);
  await fixture.runPendingJobs();

  expect(await fixture.listDocuments('templates')).toEqual([]);
});

test('a named header value is sent by name', async () => {
  const languages = [{ code: 'en', header: { type: 'text', text: 'Sipariş {{order_no}}' }, body: 'Hazır' }];
  const { sendTemplate, getSentComponents } = await createTemplateFixture({ ...DEMO_TEMPLATES.followUp, languages });

  await sendTemplate({ header_order_no: '7' });

  expect(getSentComponents()).toEqual([
    { type: 'header', parameters: [{ type: 'text', text: '7', parameter_name: 'order_no' }] },
  ]);
});

test('a value is sent with single spaces', async () => {
  const { sendTemplate, getSentComponents } = await createTemplateFixture(DEMO_TEMPLATES.followUp);

  await sendTemplate({ body_first_name: 'Ece\n      Kaya' });

  expect(getSentComponents()[0].parameters[0].text).toBe('Ece Kaya');
});

test('a verification code is sent in the body and in the button', async () => {
  const { sendTemplate, getSentComponents } = await createTemplateFixture(DEMO_TEMPLATES.verificationCode);

  await sendTemplate({ body_1: '482913' });

  expect(getSentComponents()).toMatchObject([
    { type: 'body', parameters: [{ text: '482913' }] },
    { type: 'button', sub_type: 'url', index: '0', parameters: [{ text: '482913' }] },
  ]);
});

test('each carousel card is sent with its own image and value', async () => {
  const { sendTemplate, uploadPhoto, getSentComponents } = await createTemplateFixture(DEMO_TEMPLATES.springCollection);
  const attachments = [await uploadPhoto(), await uploadPhoto()];
  const mediaValues = { card0_header_media: attachments[0].id, card1_header_media: attachments[1].id };

  await sendTemplate({ ...mediaValues, body_1: 'Ece', card0_body_1: '€24', card1_body_1: '€26' }, { attachments });

  const imageHeader = { type: 'header', parameters: [{ image: { id: expect.any(String) } }] };
  expect(getSentComponents()[1].cards).toMatchObject([
    { card_index: 0, components: [imageHeader, { parameters: [{ text: '€24' }] }] },
    { card_index: 1, components: [imageHeader, { parameters: [{ text: '€26' }] }] },
  ]);
});

test('the stored body is the text that the customer saw', async () => {
  const { sendTemplate, readReply } = await createTemplateFixture(DEMO_TEMPLATES.orderShipped);

  await sendTemplate(SHIPPING_VALUES);

  expect((await readReply()).body).toBe(
    'Order 58190 has shipped\nHi Ece, your order is on its way and should arrive on Monday.',
  );
});

test('Retry resends a failed template outside the reply window', async () => {
  const { sendTemplate, injectFault, retryReply, readReply } = await createTemplateFixture(DEMO_TEMPLATES.orderShipped);
  injectFault({ errorCode: 131042 });
  await sendTemplate(SHIPPING_VALUES);

  await retryReply(1);

  expect(await readReply()).toMatchObject({ deliveryStatus: 'sent' });
});

describe('refusals', () => {
  test('a missing value', async () => {
    const { sendTemplate } = await createTemplateFixture(DEMO_TEMPLATES.orderShipped);

    const request = sendTemplate({ ...SHIPPING_VALUES, button0_1: ' ' });

    await expect(request).rejects.toMatchObject({ details: { reason: 'template-value-required' } });
  });

  test('a language that is not approved', async () => {
    const { sendTemplate } = await createTemplateFixture(DEMO_TEMPLATES.orderShipped);

    const request = sendTemplate(SHIPPING_VALUES, { languageCode: 'de' });

    await expect(request).rejects.toMatchObject({ details: { reason: 'template-not-approved' } });
  });

  test("another channel's template", async () => {
    const { sendTemplate } = await createTemplateFixture(DEMO_TEMPLATES.orderShipped, { id: 'other-channel' });

    await expect(sendTemplate(SHIPPING_VALUES)).rejects.toMatchObject({ details: { reason: 'template-not-approved' } });
  });

  test('marketing to a customer who has stopped it', async () => {
    const { ids, workspaceRef, sendTemplate } = await createTemplateFixture(DEMO_TEMPLATES.welcomeCoupon);
    await workspaceRef.collection('conversations').doc(ids.conversationId).update({ hasStoppedMarketing: true });

    await expect(sendTemplate({})).rejects.toMatchObject({ details: { reason: 'recipient-opted-out' } });
  });
});
