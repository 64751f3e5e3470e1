export const INVITATION_TEXTS = {
  en: {
    subject: 'Join {{workspace}} on Dostika',
    body: '{{inviter}} has invited you to work with {{workspace}} on Dostika.\n\nInstall Dostika on your phone, then open this link on it:\n{{link}}\n\nOr tap “I have an invitation” in the app and enter this code:\n{{code}}\n\nThe invitation works once and expires in 7 days.',
  },
  tr: {
    subject: 'Dostika’da {{workspace}} ekibine katılın',
    body: '{{inviter}} sizi Dostika’da {{workspace}} ekibiyle çalışmaya davet etti.\n\nDostika’yı telefonunuza yükleyin, ardından bu bağlantıyı telefonunuzda açın:\n{{link}}\n\nYa da uygulamada “Davetim var” seçeneğine dokunup bu kodu girin:\n{{code}}\n\nDavet bir kez kullanılabilir ve 7 gün geçerlidir.',
  },
  ar: {
    subject: 'انضم إلى {{workspace}} على Dostika',
    body: 'دعاك {{inviter}} للعمل مع {{workspace}} على Dostika.\n\nثبّت Dostika على هاتفك، ثم افتح هذا الرابط منه:\n{{link}}\n\nأو اضغط «لديّ دعوة» في التطبيق وأدخل هذا الرمز:\n{{code}}\n\nتُستخدم الدعوة مرة واحدة وتنتهي صلاحيتها بعد 7 أيام.',
  },
};
