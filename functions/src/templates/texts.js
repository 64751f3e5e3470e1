export const TEMPLATE_TEXTS = {
  en: {
    approved: 'WhatsApp approved your template',
    rejected: 'WhatsApp rejected your template',
    paused: 'WhatsApp paused your template',
    disabled: 'WhatsApp disabled your template',
  },
  tr: {
    approved: 'WhatsApp şablonunuzu onayladı',
    rejected: 'WhatsApp şablonunuzu reddetti',
    paused: 'WhatsApp şablonunuzu duraklattı',
    disabled: 'WhatsApp şablonunuzu devre dışı bıraktı',
  },
  de: {
    approved: 'WhatsApp hat Ihre Vorlage genehmigt',
    rejected: 'WhatsApp hat Ihre Vorlage abgelehnt',
    paused: 'WhatsApp hat Ihre Vorlage pausiert',
    disabled: 'WhatsApp hat Ihre Vorlage deaktiviert',
  },
  fr: {
    approved: 'WhatsApp a approuvé votre modèle',
    rejected: 'WhatsApp a refusé votre modèle',
    paused: 'WhatsApp a mis votre modèle en pause',
    disabled: 'WhatsApp a désactivé votre modèle',
  },
  ru: {
    approved: 'WhatsApp одобрил ваш шаблон',
    rejected: 'WhatsApp отклонил ваш шаблон',
    paused: 'WhatsApp приостановил ваш шаблон',
    disabled: 'WhatsApp отключил ваш шаблон',
  },
  es: {
    approved: 'WhatsApp aprobó tu plantilla',
    rejected: 'WhatsApp rechazó tu plantilla',
    paused: 'WhatsApp pausó tu plantilla',
    disabled: 'WhatsApp desactivó tu plantilla',
  },
  ar: {
    approved: 'وافق واتساب على قالبك',
    rejected: 'رفض واتساب قالبك',
    paused: 'أوقف واتساب قالبك مؤقتًا',
    disabled: 'عطّل واتساب قالبك',
  },
  uz: {
    approved: 'WhatsApp shabloningizni tasdiqladi',
    rejected: 'WhatsApp shabloningizni rad etdi',
    paused: 'WhatsApp shabloningizni toʻxtatdi',
    disabled: 'WhatsApp shabloningizni oʻchirib qoʻydi',
  },
};
