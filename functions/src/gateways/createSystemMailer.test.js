import { createSystemMailer } from './createSystemMailer.js';

test('an invalid smtpUrl fails the send, and not the creation', async () => {
  const mailer = createSystemMailer({ smtpUrl: 'smtps://user:pass/word@mail.example', from: 'team@shop.example' });

  await expect(mailer.sendMail({ to: 'ece@shop.example' })).rejects.toMatchObject({ code: 'ERR_INVALID_URL' });
});
