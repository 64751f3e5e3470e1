export const CONVERSATION_TEXTS = {
  en: { mentionTitle: '{{actor}} mentioned you', mentionBody: 'New internal note' },
  tr: { mentionTitle: '{{actor}} sizden bahsetti', mentionBody: 'Yeni dahili not' },
  de: { mentionTitle: '{{actor}} hat Sie erwähnt', mentionBody: 'Neue interne Notiz' },
  fr: { mentionTitle: '{{actor}} vous mentionne', mentionBody: 'Nouvelle note interne' },
  ru: { mentionTitle: '{{actor}} упоминает вас', mentionBody: 'Новая внутренняя заметка' },
  es: { mentionTitle: '{{actor}} te mencionó', mentionBody: 'Nueva nota interna' },
  ar: { mentionTitle: 'أشار إليك {{actor}}', mentionBody: 'ملاحظة داخلية جديدة' },
  uz: { mentionTitle: '{{actor}} sizni belgiladi', mentionBody: 'Yangi ichki qayd' },
};
