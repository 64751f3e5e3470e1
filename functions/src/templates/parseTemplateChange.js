import { externalIdSchema, optionalTextSchema, parseEventTime } from '../channels/webhookParsing.js';
import { parseTemplateStatus } from './templateStatuses.js';

export const TEMPLATE_WEBHOOK_FIELDS = [
  'message_template_status_update',
  'message_template_components_update',
  'template_category_update',
];

const REVIEW_EVENTS = ['APPROVED', 'REINSTATED', 'REJECTED', 'PAUSED', 'DISABLED'];
const MAX_NOTE_LENGTH = 1000;

function parseReview({ event, reason, rejection_info: rejection, other_info: otherInfo }) {
  const note = [rejection?.reason, rejection?.recommendation, otherInfo?.description].filter(Boolean).join(' ');
  return {
    ...parseTemplateStatus(event, optionalTextSchema.parse(reason)),
    reviewNote: note.slice(0, MAX_NOTE_LENGTH),
  };
}

/** `review` is null when the change does not settle the template's status. */
export function parseTemplateChange(entry, { value }, now) {
  return {
    kind: 'templateUpdate',
    businessAccountId: externalIdSchema.parse(entry.id),
    externalId: externalIdSchema.parse(value.message_template_id),
    name: optionalTextSchema.parse(value.message_template_name),
    at: parseEventTime(entry.time, now),
    review: REVIEW_EVENTS.includes(value.event) ? parseReview(value) : null,
  };
}
