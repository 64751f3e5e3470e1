import { createAuthenticationContent, createTemplateButton, TEMPLATE_CATEGORIES } from '@dostika/domain/templateDrafts';
import { isMediaField, listTemplateFields } from '@dostika/domain/templateValues';

import { parseTemplateStatus } from './templateStatuses.js';

const BUTTON_TYPES_BY_PROVIDER_TYPE = { quick_reply: 'quickReply', phone_number: 'phone', copy_code: 'copyCode' };
const KNOWN_COMPONENT_TYPES = ['header', 'body', 'footer', 'buttons', 'carousel'];

// Meta accepts enum values in either case.
function indexComponents(components = []) {
  return Object.fromEntries(components.map((component) => [component.type.toLowerCase(), component]));
}

function parseButton({ type, text = '', url = '', phone_number: phone = '' }) {
  const providerType = type.toLowerCase();
  return createTemplateButton({
    type: BUTTON_TYPES_BY_PROVIDER_TYPE[providerType] ?? providerType,
    text,
    url,
    phone: phone.replace(/^\+?/, '+'),
  });
}

function parseSection({ header, body, buttons }) {
  const headerType = header?.format.toLowerCase();
  return {
    header: header ? { type: headerType, ...(headerType === 'text' && { text: header.text ?? '' }) } : null,
    body: body?.text ?? '',
    buttons: buttons?.buttons.map(parseButton) ?? [],
  };
}

function findSample(components, { part, name, buttonIndex }) {
  if (part === 'button') {
    const { example, url = '' } = components.buttons.buttons[buttonIndex];
    // A link's example is either the variable's value or the whole URL.
    return [example].flat()[0]?.replace(url.split('{{')[0], '');
  }
  const { example = {} } = components[part];
  const namedExample = example[`${part}_text_named_params`]?.find((parameter) => parameter.param_name === name);
  return namedExample?.example ?? example[`${part}_text`]?.flat()[Number(name) - 1];
}

function parseMessageContent(components) {
  const cardComponents = components.carousel?.cards.map((card) => indexComponents(card.components)) ?? [];
  const content = {
    ...parseSection(components),
    footer: components.footer?.text ?? '',
    cards: cardComponents.map(parseSection),
  };
  const samples = listTemplateFields(content)
    .filter((field) => !isMediaField(field))
    .map((field) => [field.key, findSample(cardComponents[field.cardIndex] ?? components, field)])
    .filter(([, sample]) => sample);
  return { ...content, samples: Object.fromEntries(samples) };
}

function parseAuthenticationContent({ body, footer }, codeButton) {
  const content = createAuthenticationContent({
    hasSecurityAdvice: Boolean(body?.add_security_recommendation),
    codeExpiryMinutes: footer?.code_expiration_minutes,
    codeButtonText: codeButton.text ?? '',
  });
  return {
    ...content,
    body: body?.text ?? content.body,
    footer: footer?.text ?? content.footer,
    // A read returns the code button as a link that names its `otp_type`.
    hasAutofill: /(one|zero)_tap/i.test(codeButton.otp_type ?? codeButton.url),
  };
}

/** Converts a template that Meta returned to the fields that Meta owns in an entry of `languages`. */
export function parseTemplateDefinition(definition) {
  const components = indexComponents(definition.components);
  const category = definition.category.toLowerCase();
  const codeButton = category === 'authentication' && components.buttons?.buttons[0];
  return {
    externalId: String(definition.id),
    code: definition.language.replace('-', '_'),
    category: TEMPLATE_CATEGORIES.includes(category) ? category : 'utility',
    hasUnknownComponent: Object.keys(components).some((type) => !KNOWN_COMPONENT_TYPES.includes(type)),
    ...parseTemplateStatus(definition.status, definition.rejected_reason),
    ...(codeButton ? parseAuthenticationContent(components, codeButton) : parseMessageContent(components)),
  };
}
