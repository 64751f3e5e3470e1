import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

import { PROJECT_ROOT } from '../scripts/commands.js';

/** Returns the app's `t`, so that a scenario finds controls by their labels in any language. */
export function createTranslator(language) {
  const directory = path.join(PROJECT_ROOT, 'src/i18n/locales', language);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {},
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    i18n.addResourceBundle(
      language,
      'translation',
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      true,
    );
  }
  return i18n.t;
}
