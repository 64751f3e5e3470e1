import { getWhatsappPhoneVariants } from './whatsappPhones.js';

test.each([
  ['a Turkish mobile', '905551112233', ['+905551112233']],
  ['a Brazilian mobile without its 9', '553188887777', ['+5531988887777', '+553188887777']],
  ['a Brazilian landline', '553133334444', ['+553133334444']],
  ['a Mexican number with the mobile prefix', '5215512345678', ['+525512345678', '+5215512345678']],
  ['an Argentine mobile', '5491123456789', ['+5491123456789', '+541123456789']],
  ['an Argentine landline', '541123456789', ['+541123456789']],
  ['a value that is no number', 'TR.1001', []],
])('lists the stored forms of %s', (description, waId, expected) => {
  expect(getWhatsappPhoneVariants(waId)).toEqual(expected);
});
