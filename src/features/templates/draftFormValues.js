import { createTemplateDraft, EMPTY_BUTTON } from '@dostika/domain/templateDrafts';
import { listVariableNames, MEDIA_HEADER_TYPES } from '@dostika/domain/templates';

// The form holds a draft and `hasCarousel`. It keeps the text of a hidden part, so that switching back loses nothing.

function trimTexts(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, typeof value === 'string' ? value.trim() : value]),
  );
}

function readSection({ headerType, headerText, headerSample, headerFile, body, bodySamples, buttons }) {
  return trimTexts({
    headerType,
    headerText,
    headerSample,
    headerFile: MEDIA_HEADER_TYPES.includes(headerType) ? headerFile : null,
    body,
    bodySamples: listVariableNames(body).map((name, index) => bodySamples[index]?.trim() ?? ''),
    buttons: buttons.map(trimTexts),
  });
}

function readVisibleParts(values) {
  const { category, hasCarousel, cards, footer, codeButtonText, codeExpiryMinutes, hasSecurityAdvice } = values;
  if (category === 'authentication') {
    return { codeButtonText, codeExpiryMinutes, hasSecurityAdvice };
  }
  const section = readSection(values);
  return category === 'marketing' && hasCarousel
    ? { body: section.body, bodySamples: section.bodySamples, cards: cards.map(readSection) }
    : { ...section, footer };
}

export function readDraft(values) {
  const { name, category, code } = values;
  return createTemplateDraft(trimTexts({ name, category, code, ...readVisibleParts(values) }));
}

/** WhatsApp needs quick replies to be adjacent, so a new one goes after the others. */
export function insertButton(buttons, type) {
  const lastReplyIndex = buttons.map((button) => button.type).lastIndexOf('quickReply');
  const index = type === 'quickReply' && lastReplyIndex !== -1 ? lastReplyIndex + 1 : buttons.length;
  return [...buttons.slice(0, index), { ...EMPTY_BUTTON, type }, ...buttons.slice(index)];
}

export function removeButton(buttons, buttonIndex) {
  return buttons.filter((button, index) => index !== buttonIndex);
}

/** Inserts a variable at `cursorIndex`. Later variables are renumbered and keep their samples. */
export function insertVariable({ body, bodySamples }, cursorIndex = body.length) {
  const textBefore = body.slice(0, cursorIndex);
  const earlierCount = listVariableNames(textBefore).length;
  const textAfter = body
    .slice(cursorIndex)
    .replace(/{{(\d+)}}/g, (variable, number) =>
      Number(number) > earlierCount ? `{{${Number(number) + 1}}}` : variable,
    );
  return {
    body: `${textBefore}{{${earlierCount + 1}}}${textAfter}`,
    bodySamples: [...bodySamples.slice(0, earlierCount), '', ...bodySamples.slice(earlierCount)],
  };
}
