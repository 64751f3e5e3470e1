import * as z from 'zod/mini';

import { createLinesSchema } from './createLinesSchema';
import { originsFormSchema } from './originsFormSchema';

test('a phrase keeps its comma', () => {
  expect(createLinesSchema(z.array(z.string())).parse('hey, check my profile\n\n1,99')).toEqual([
    'hey, check my profile',
    '1,99',
  ]);
});

test('commas also separate origins', () => {
  expect(originsFormSchema.parse({ allowedOrigins: 'shop.example, blog.example' })).toEqual({
    allowedOrigins: ['https://shop.example', 'https://blog.example'],
  });
});
