export const CHANNEL_SETUP_TEXTS = {
  en: {
    accountRestricted: 'Messages are not being delivered because Meta has restricted this account',
    paymentRequired: 'Messages are not being delivered. Check the account’s payment method at Meta',
    channelFailed: 'This channel has stopped working and needs your attention',
    unknownState: 'This link has expired or was already used. Return to Dostika and connect again.',
  },
  tr: {
    accountRestricted: 'Meta bu hesabı kısıtladığı için mesajlar iletilmiyor',
    paymentRequired: 'Mesajlar iletilmiyor. Meta’da hesabın ödeme yöntemini kontrol edin',
    channelFailed: 'Bu kanal çalışmıyor, ilgilenmeniz gerekiyor',
    unknownState: 'Bu bağlantının süresi dolmuş ya da daha önce kullanılmış. Dostika’ya dönüp yeniden bağlanın.',
  },
  de: {
    accountRestricted: 'Nachrichten werden nicht zugestellt, weil Meta dieses Konto eingeschränkt hat',
    paymentRequired: 'Nachrichten werden nicht zugestellt. Prüfen Sie die Zahlungsmethode des Kontos bei Meta',
    channelFailed: 'Dieser Kanal funktioniert nicht mehr. Bitte prüfen Sie ihn',
    unknownState:
      'Dieser Link ist abgelaufen oder wurde bereits verwendet. Kehren Sie zu Dostika zurück und verbinden Sie erneut.',
  },
  fr: {
    accountRestricted: 'Les messages ne sont pas distribués, car Meta a restreint ce compte',
    paymentRequired: 'Les messages ne sont pas distribués. Vérifiez le moyen de paiement du compte chez Meta',
    channelFailed: 'Ce canal ne fonctionne plus et demande votre attention',
    unknownState: 'Ce lien a expiré ou a déjà été utilisé. Revenez dans Dostika et recommencez la connexion.',
  },
  ru: {
    accountRestricted: 'Сообщения не доставляются: Meta ограничила этот аккаунт',
    paymentRequired: 'Сообщения не доставляются. Проверьте способ оплаты аккаунта в Meta',
    channelFailed: 'Канал перестал работать и требует внимания',
    unknownState: 'Ссылка истекла или уже использована. Вернитесь в Dostika и подключитесь заново.',
  },
  es: {
    accountRestricted: 'Los mensajes no se entregan porque Meta restringió esta cuenta',
    paymentRequired: 'Los mensajes no se entregan. Revisa el método de pago de la cuenta en Meta',
    channelFailed: 'Este canal dejó de funcionar y necesita tu atención',
    unknownState: 'Este enlace venció o ya se usó. Vuelve a Dostika y conecta de nuevo.',
  },
  ar: {
    accountRestricted: 'لا يتم تسليم الرسائل لأن Meta قيّدت هذا الحساب',
    paymentRequired: 'لا يتم تسليم الرسائل. تحقق من طريقة الدفع للحساب لدى Meta',
    channelFailed: 'توقفت هذه القناة عن العمل وتحتاج إلى تدخلك',
    unknownState: 'انتهت صلاحية هذا الرابط أو سبق استخدامه. ارجع إلى Dostika وأعد الربط.',
  },
  uz: {
    accountRestricted: 'Meta bu hisobni cheklagani uchun xabarlar yetkazilmayapti',
    paymentRequired: 'Xabarlar yetkazilmayapti. Metada hisobning toʻlov usulini tekshiring',
    channelFailed: 'Bu kanal ishlamay qoldi, uni tekshiring',
    unknownState: 'Havola eskirgan yoki ishlatilgan. Dostikaga qaytib, qayta ulang.',
  },
};
