export const CHANNEL_SETUP_TEXTS = {
  en: {
    channelFailed: 'This channel has stopped working and needs your attention',
    unknownState: 'This link has expired or was already used. Return to Dostika and connect again.',
  },
  tr: {
    channelFailed: 'Bu kanal çalışmıyor, ilgilenmeniz gerekiyor',
    unknownState: 'Bu bağlantının süresi dolmuş ya da daha önce kullanılmış. Dostika’ya dönüp yeniden bağlanın.',
  },
  ar: {
    channelFailed: 'توقفت هذه القناة عن العمل وتحتاج إلى تدخلك',
    unknownState: 'انتهت صلاحية هذا الرابط أو سبق استخدامه. ارجع إلى Dostika وأعد الربط.',
  },
};
