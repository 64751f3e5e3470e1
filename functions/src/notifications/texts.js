export const NOTIFICATION_TEXTS = {
  en: {
    newMessage: 'New message',
    newConversation: 'New conversation waiting',
    newConversationTitle: '{{name}} · Unassigned',
    transfer: '{{actor}} transferred this conversation to you',
    unnamedCustomer: 'Customer',
  },
  tr: {
    newMessage: 'Yeni mesaj',
    newConversation: 'Yeni bir görüşme bekliyor',
    newConversationTitle: '{{name}} · Atanmamış',
    transfer: '{{actor}} bu görüşmeyi size aktardı',
    unnamedCustomer: 'Müşteri',
  },
  ar: {
    newMessage: 'رسالة جديدة',
    newConversation: 'محادثة جديدة بانتظار الرد',
    newConversationTitle: '{{name}} · غير مسندة',
    transfer: 'حوّل {{actor}} هذه المحادثة إليك',
    unnamedCustomer: 'عميل',
  },
};
