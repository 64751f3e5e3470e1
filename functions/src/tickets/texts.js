export const TICKET_TEXTS = {
  en: {
    assigned: '{{actor}} assigned this ticket to you',
    commented: '{{actor}} commented on this ticket',
  },
  tr: {
    assigned: '{{actor}} bu talebi size atadı',
    commented: '{{actor}} bu talebe yorum yazdı',
  },
  ar: {
    assigned: 'أسند {{actor}} هذه التذكرة إليك',
    commented: 'علّق {{actor}} على هذه التذكرة',
  },
};
