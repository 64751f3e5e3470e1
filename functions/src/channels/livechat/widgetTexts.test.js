import { LANGUAGES } from '@dostika/domain/administrationSchemas';

import { WIDGET_TEXTS } from './widget/texts.js';

test.each(LANGUAGES)('the widget has every text in %s', (language) => {
  expect(Object.keys(WIDGET_TEXTS[language])).toEqual(Object.keys(WIDGET_TEXTS.en));
});
