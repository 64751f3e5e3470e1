export const CHANNEL_SETUP_TEXTS = {
  en: {
    channelFailed: 'This channel has stopped working and needs your attention',
    unknownState: 'This link has expired or was already used. Return to Dostika and connect again.',
  },
  tr: {
    channelFailed: 'Bu kanal çalışmıyor, ilgilenmeniz gerekiyor',
    unknownState: 'Bu bağlantının süresi dolmuş ya da daha önce kullanılmış. Dostika’ya dönüp yeniden bağlanın.',
  },
  de: {
    channelFailed: 'Dieser Kanal funktioniert nicht mehr. Bitte prüfen Sie ihn',
    unknownState:
      'Dieser Link ist abgelaufen oder wurde bereits verwendet. Kehren Sie zu Dostika zurück und verbinden Sie erneut.',
  },
  fr: {
    channelFailed: 'Ce canal ne fonctionne plus et demande votre attention',
    unknownState: 'Ce lien a expiré ou a déjà été utilisé. Revenez dans Dostika et recommencez la connexion.',
  },
  ru: {
    channelFailed: 'Канал перестал работать и требует внимания',
    unknownState: 'Ссылка истекла или уже использована. Вернитесь в Dostika и подключитесь заново.',
  },
  es: {
    channelFailed: 'Este canal dejó de funcionar y necesita tu atención',
    unknownState: 'Este enlace venció o ya se usó. Vuelve a Dostika y conecta de nuevo.',
  },
  ar: {
    channelFailed: 'توقفت هذه القناة عن العمل وتحتاج إلى تدخلك',
    unknownState: 'انتهت صلاحية هذا الرابط أو سبق استخدامه. ارجع إلى Dostika وأعد الربط.',
  },
  uz: {
    channelFailed: 'Bu kanal ishlamay qoldi, uni tekshiring',
    unknownState: 'Havola eskirgan yoki ishlatilgan. Dostikaga qaytib, qayta ulang.',
  },
};
