import { shouldApplyDeliveryStatus } from './deliveryStatus.js';

test.each([
  ['pending', null, 'sent', true],
  ['sent', null, 'read', true],
  ['read', null, 'delivered', false],
  ['sent', null, 'sent', false],
  ['sent', null, 'failed', true],
  ['delivered', null, 'failed', false],
  ['failed', 'outcome-unknown', 'sent', true],
  ['failed', 'recipient-unreachable', 'sent', false],
  ['failed', 'recipient-unreachable', 'delivered', true],
])('status %s with reason %s accepts %s: %s', (deliveryStatus, failureReason, reportedStatus, expected) => {
  expect(shouldApplyDeliveryStatus({ deliveryStatus, failureReason }, reportedStatus)).toBe(expected);
});
