import { createConnectionError } from './createConnectionError.js';

test.each([
  [{ message: 'Client network socket disconnected before secure TLS connection was established' }, 'retryable'],
  [{ message: 'Error upgrading connection with STARTTLS', responseCode: 454 }, 'retryable'],
  [{ message: 'Error upgrading connection with STARTTLS', responseCode: 502 }, 'rejected'],
  [{ message: 'certificate has expired' }, 'rejected'],
])('the error %j is %s', (error, expectedOutcome) => {
  expect(createConnectionError('mail.example', error).outcome).toBe(expectedOutcome);
});
