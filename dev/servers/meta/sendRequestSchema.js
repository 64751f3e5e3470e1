import * as z from 'zod/mini';

function createLimitedTextSchema(maxLength) {
  return z.string().check(z.refine((text) => text.length > 0 && [...text].length <= maxLength));
}

const captionedMediaFields = { id: z.string(), caption: z.optional(createLimitedTextSchema(1024)) };

const parameterSchema = z.union([
  z.strictObject({
    type: z.literal('text'),
    text: z.string().check(z.refine((text) => text !== '' && !/[\n\t]| {5}/.test(text))),
    parameter_name: z.optional(z.string()),
  }),
  z.strictObject({ type: z.literal('payload'), payload: z.string() }),
  z.strictObject({ type: z.literal('coupon_code'), coupon_code: z.string() }),
  ...['image', 'video', 'document'].map((type) =>
    z.strictObject({ type: z.literal(type), [type]: z.object({ id: z.string() }) }),
  ),
]);

const componentSchema = z.strictObject({
  type: z.enum(['header', 'body', 'button']),
  sub_type: z.optional(z.enum(['quick_reply', 'url', 'copy_code'])),
  index: z.optional(z.string()),
  parameters: z.array(parameterSchema),
});

const carouselSchema = z.strictObject({
  type: z.literal('carousel'),
  cards: z.array(z.strictObject({ card_index: z.int(), components: z.array(componentSchema) })),
});

const CONTENT_FIELDS_BY_TYPE = {
  text: { body: createLimitedTextSchema(4096), preview_url: z.optional(z.boolean()) },
  image: captionedMediaFields,
  video: captionedMediaFields,
  document: { ...captionedMediaFields, filename: z.optional(z.string()) },
  audio: { id: z.string() },
  template: {
    name: z.string(),
    language: z.strictObject({ code: z.string() }),
    components: z.array(z.union([componentSchema, carouselSchema])),
  },
};

/** The body of `POST /{phone_number_id}/messages`, as Meta documents it. */
export const sendRequestSchema = z
  .discriminatedUnion(
    'type',
    Object.entries(CONTENT_FIELDS_BY_TYPE).map(([type, contentFields]) =>
      z.strictObject({
        messaging_product: z.literal('whatsapp'),
        recipient_type: z.enum(['individual', 'group']),
        to: z.optional(z.string()),
        recipient: z.optional(z.string()),
        context: z.optional(z.strictObject({ message_id: z.string() })),
        type: z.literal(type),
        [type]: z.strictObject(contentFields),
        biz_opaque_callback_data: z.optional(z.string().check(z.maxLength(512))),
      }),
    ),
  )
  .check(z.refine(({ to, recipient }) => Boolean(to ?? recipient), { path: ['to'] }));
