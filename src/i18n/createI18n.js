// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/ar';
import '@formatjs/intl-pluralrules/locale-data/de';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/es';
import '@formatjs/intl-pluralrules/locale-data/fr';
import '@formatjs/intl-pluralrules/locale-data/ru';
import '@formatjs/intl-pluralrules/locale-data/tr';
import '@formatjs/intl-pluralrules/locale-data/uz';

import { createInstance } from 'i18next';

import { FALLBACK_LANGUAGE, getLanguageDirection } from './languages';
import { BUNDLES_BY_LANGUAGE } from './locales';
import { isolatePhoneNumbers } from './textDirection';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: {},
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text, not markup, so a value needs only bidirectional escaping.
    interpolation: { escapeValue: getLanguageDirection(language) === 'rtl', escape: isolatePhoneNumbers },
  });
  for (const bundleLanguage of new Set([language, FALLBACK_LANGUAGE])) {
    // The merge is deep, so that each area can add its own `errors` and `validation` keys.
    BUNDLES_BY_LANGUAGE[bundleLanguage].forEach((bundle) =>
      i18n.addResourceBundle(bundleLanguage, 'translation', bundle, true),
    );
  }
  return i18n;
}
