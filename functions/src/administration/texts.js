export const INVITATION_TEXTS = {
  en: {
    subject: 'Join {{workspace}} on Dostika',
    body: '{{inviter}} has invited you to work with {{workspace}} on Dostika.\n\nInstall Dostika on your phone, then open this link on it:\n{{link}}\n\nOr tap “I have an invitation” in the app and enter this code:\n{{code}}\n\nThe invitation works once and expires in 7 days.',
  },
  tr: {
    subject: 'Dostika’da {{workspace}} ekibine katılın',
    body: '{{inviter}} sizi Dostika’da {{workspace}} ekibiyle çalışmaya davet etti.\n\nDostika’yı telefonunuza yükleyin, ardından bu bağlantıyı telefonunuzda açın:\n{{link}}\n\nYa da uygulamada “Davetim var” seçeneğine dokunup bu kodu girin:\n{{code}}\n\nDavet bir kez kullanılabilir ve 7 gün geçerlidir.',
  },
  de: {
    subject: 'Treten Sie {{workspace}} auf Dostika bei',
    body: '{{inviter}} hat Sie eingeladen, bei {{workspace}} mit Dostika zu arbeiten.\n\nInstallieren Sie Dostika auf Ihrem Telefon und öffnen Sie dort diesen Link:\n{{link}}\n\nOder tippen Sie in der App auf „Ich habe eine Einladung“ und geben Sie diesen Code ein:\n{{code}}\n\nDie Einladung gilt einmalig und läuft in 7 Tagen ab.',
  },
  fr: {
    subject: 'Rejoignez {{workspace}} sur Dostika',
    body: '{{inviter}} vous invite à travailler avec {{workspace}} sur Dostika.\n\nInstallez Dostika sur votre téléphone, puis ouvrez-y ce lien :\n{{link}}\n\nOu touchez « J’ai une invitation » dans l’appli et saisissez ce code :\n{{code}}\n\nL’invitation est à usage unique et expire dans 7 jours.',
  },
  ru: {
    subject: 'Присоединяйтесь к {{workspace}} в Dostika',
    body: '{{inviter}} приглашает вас работать с {{workspace}} в Dostika.\n\nУстановите Dostika на телефон и откройте на нём эту ссылку:\n{{link}}\n\nИли нажмите в приложении «У меня есть приглашение» и введите код:\n{{code}}\n\nПриглашение одноразовое и действует 7 дней.',
  },
  es: {
    subject: 'Únete a {{workspace}} en Dostika',
    body: '{{inviter}} te invita a trabajar con {{workspace}} en Dostika.\n\nInstala Dostika en tu teléfono y abre en él este enlace:\n{{link}}\n\nO toca «Tengo una invitación» en la app y escribe este código:\n{{code}}\n\nLa invitación sirve una vez y vence en 7 días.',
  },
  ar: {
    subject: 'انضم إلى {{workspace}} على Dostika',
    body: 'دعاك {{inviter}} للعمل مع {{workspace}} على Dostika.\n\nثبّت Dostika على هاتفك، ثم افتح هذا الرابط منه:\n{{link}}\n\nأو اضغط «لديّ دعوة» في التطبيق وأدخل هذا الرمز:\n{{code}}\n\nتُستخدم الدعوة مرة واحدة وتنتهي صلاحيتها بعد 7 أيام.',
  },
  uz: {
    subject: 'Dostikada {{workspace}} jamoasiga qoʻshiling',
    body: '{{inviter}} sizni Dostikada {{workspace}} jamoasi bilan ishlashga taklif qildi.\n\nTelefoningizga Dostikani oʻrnating va unda shu havolani oching:\n{{link}}\n\nYoki ilovada «Menda taklif bor» tugmasini bosib, shu kodni kiriting:\n{{code}}\n\nTaklif bir martalik va 7 kun amal qiladi.',
  },
};
