import { getFieldSection, listTemplateFields } from '@dostika/domain/templateValues';

function createHeader({ type, text }, samples) {
  if (type === 'text') {
    return { type: 'HEADER', format: 'TEXT', text, ...(samples.length > 0 && { example: { header_text: samples } }) };
  }
  return { type: 'HEADER', format: type.toUpperCase(), example: { header_handle: samples } };
}

function createBody(text, samples) {
  return { type: 'BODY', text, ...(samples.length > 0 && { example: { body_text: [samples] } }) };
}

function createButton({ type, text, url, phone }, samples) {
  switch (type) {
    case 'url':
      return { type: 'URL', text, url, ...(samples.length > 0 && { example: samples }) };
    case 'phone':
      return { type: 'PHONE_NUMBER', text, phone_number: phone.replace('+', '') };
    case 'copyCode':
      return { type: 'COPY_CODE', example: samples[0] };
    default:
      return { type: 'QUICK_REPLY', text };
  }
}

function createSectionComponents(language, cardIndex) {
  const { header, body, footer, buttons } = getFieldSection(language, { cardIndex });
  const fields = listTemplateFields(language).filter((field) => field.cardIndex === cardIndex);
  const listSamples = (part, buttonIndex = null) =>
    fields
      .filter((field) => field.part === part && field.buttonIndex === buttonIndex)
      .map(({ key }) => language.samples[key]);

  return [
    header && createHeader(header, listSamples('header')),
    body && createBody(body, listSamples('body')),
    footer && { type: 'FOOTER', text: footer },
    buttons.length > 0 && {
      type: 'BUTTONS',
      buttons: buttons.map((button, index) => createButton(button, listSamples('button', index))),
    },
  ].filter(Boolean);
}

function createMessageComponents(language) {
  const cards = language.cards.map((card, cardIndex) => ({ components: createSectionComponents(language, cardIndex) }));
  return [...createSectionComponents(language, null), ...(cards.length > 0 ? [{ type: 'CAROUSEL', cards }] : [])];
}

// Without a `text`, Meta labels the button in the template's language.
function createAuthenticationComponents({ hasSecurityAdvice, codeExpiryMinutes, codeButtonText }) {
  return [
    { type: 'BODY', add_security_recommendation: Boolean(hasSecurityAdvice) },
    codeExpiryMinutes && { type: 'FOOTER', code_expiration_minutes: codeExpiryMinutes },
    {
      type: 'BUTTONS',
      buttons: [{ type: 'OTP', otp_type: 'COPY_CODE', ...(codeButtonText && { text: codeButtonText }) }],
    },
  ].filter(Boolean);
}

/** Returns the body of Meta's create request. The sample of each media header must be an upload handle. */
export function createTemplateDefinition(name, language) {
  const isAuthentication = language.category === 'authentication';
  return {
    name,
    language: language.code,
    category: language.category.toUpperCase(),
    components: isAuthentication ? createAuthenticationComponents(language) : createMessageComponents(language),
  };
}
