export const LIVE_CHAT_TEXTS = {
  en: { visitorName: 'Visitor {{number}}' },
  tr: { visitorName: 'Ziyaretçi {{number}}' },
  ar: { visitorName: 'زائر {{number}}' },
};
