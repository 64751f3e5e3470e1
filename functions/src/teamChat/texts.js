export const TEAM_CHAT_TEXTS = {
  en: { teamMessage: '{{actor}} sent a message', mention: '{{actor}} mentioned you' },
  tr: { teamMessage: '{{actor}} bir mesaj gönderdi', mention: '{{actor}} sizden bahsetti' },
  de: { teamMessage: '{{actor}} hat eine Nachricht gesendet', mention: '{{actor}} hat Sie erwähnt' },
  fr: { teamMessage: '{{actor}} a envoyé un message', mention: '{{actor}} vous mentionne' },
  ru: { teamMessage: '{{actor}}: новое сообщение', mention: '{{actor}} упоминает вас' },
  es: { teamMessage: '{{actor}} envió un mensaje', mention: '{{actor}} te mencionó' },
  ar: { teamMessage: 'أرسل {{actor}} رسالة', mention: 'أشار إليك {{actor}}' },
  uz: { teamMessage: '{{actor}} xabar yubordi', mention: '{{actor}} sizni belgiladi' },
};
