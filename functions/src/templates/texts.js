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
  ar: {
    approved: 'وافق واتساب على قالبك',
    rejected: 'رفض واتساب قالبك',
    paused: 'أوقف واتساب قالبك مؤقتًا',
    disabled: 'عطّل واتساب قالبك',
  },
};
