export const CONVERSATION_TEXTS = {
  en: { mentionTitle: '{{actor}} mentioned you', mentionBody: 'New internal note' },
  tr: { mentionTitle: '{{actor}} sizden bahsetti', mentionBody: 'Yeni dahili not' },
  ar: { mentionTitle: 'أشار إليك {{actor}}', mentionBody: 'ملاحظة داخلية جديدة' },
};
