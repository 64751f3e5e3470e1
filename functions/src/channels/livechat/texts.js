export const LIVE_CHAT_TEXTS = {
  en: { visitorName: 'Visitor {{number}}' },
  tr: { visitorName: 'Ziyaretçi {{number}}' },
  de: { visitorName: 'Besucher {{number}}' },
  fr: { visitorName: 'Visiteur {{number}}' },
  ru: { visitorName: 'Посетитель {{number}}' },
  es: { visitorName: 'Visitante {{number}}' },
  ar: { visitorName: 'زائر {{number}}' },
  uz: { visitorName: 'Mehmon {{number}}' },
};
