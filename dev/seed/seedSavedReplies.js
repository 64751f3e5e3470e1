import { runOperationInProcess } from './inProcessCalls.js';

const BODIES_BY_SHORTCUT = {
  hello: 'Hi {contact_first_name}, this is {agent_first_name} from Kumsal Store. How can I help?',
  order: 'Could you send me your order number? It is at the top of your confirmation email.',
  refund: 'Your refund is on its way, {contact_first_name}. It reaches your card in 3–5 working days.',
  returns: 'You can return unused items free of charge. Shall I send you a return label?',
  kargo: 'Merhaba {contact_first_name}, siparişiniz kargoya verildi. Takip numarasını birazdan ileteceğim.',
  thanks: 'Thank you for shopping with us, {contact_first_name}! Write any time.',
};

export async function seedSavedReplies({ services, membersById }) {
  for (const [shortcut, body] of Object.entries(BODIES_BY_SHORTCUT)) {
    await runOperationInProcess(services, membersById.selin, 'saveSavedReply', { replyId: shortcut, shortcut, body });
  }
}
