export const TICKET_TEXTS = {
  en: { assigned: '{{actor}} assigned this ticket to you', commented: '{{actor}} commented on this ticket' },
  tr: { assigned: '{{actor}} bu talebi size atadı', commented: '{{actor}} bu talebe yorum yazdı' },
  de: {
    assigned: '{{actor}} hat Ihnen dieses Ticket zugewiesen',
    commented: '{{actor}} hat dieses Ticket kommentiert',
  },
  fr: { assigned: '{{actor}} vous a attribué ce ticket', commented: '{{actor}} a commenté ce ticket' },
  ru: { assigned: '{{actor}} назначает вам эту заявку', commented: '{{actor}} комментирует эту заявку' },
  es: { assigned: '{{actor}} te asignó este ticket', commented: '{{actor}} comentó en este ticket' },
  ar: { assigned: 'أسند {{actor}} هذه التذكرة إليك', commented: 'علّق {{actor}} على هذه التذكرة' },
  uz: { assigned: '{{actor}} bu murojaatni sizga tayinladi', commented: '{{actor}} bu murojaatga izoh yozdi' },
};
