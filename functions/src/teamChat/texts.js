export const TEAM_CHAT_TEXTS = {
  en: { teamMessage: '{{actor}} sent a message', mention: '{{actor}} mentioned you' },
  tr: { teamMessage: '{{actor}} bir mesaj gönderdi', mention: '{{actor}} sizden bahsetti' },
  ar: { teamMessage: 'أرسل {{actor}} رسالة', mention: 'أشار إليك {{actor}}' },
};
