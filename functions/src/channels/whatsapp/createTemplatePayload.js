import { isNamedVariable } from '@dostika/domain/templates';
import { isMediaField } from '@dostika/domain/templateValues';

function createParameter(parameter, mediaByAttachmentId) {
  const { kind, name, value } = parameter;
  if (isMediaField(parameter)) {
    return { type: kind, [kind]: mediaByAttachmentId.get(value) };
  }
  return { type: 'text', text: value, ...(isNamedVariable(name) && { parameter_name: name }) };
}

// Returns null for a button that takes no value.
function createButtonComponent(button, index, parameters) {
  const value = parameters.find(({ buttonIndex }) => buttonIndex === index)?.value;
  const createComponent = (subType, parameter) => ({
    type: 'button',
    sub_type: subType,
    index: String(index),
    parameters: [parameter],
  });

  switch (button.type) {
    case 'quickReply':
      return createComponent('quick_reply', { type: 'payload', payload: button.text });
    case 'copyCode':
      return createComponent('copy_code', { type: 'coupon_code', coupon_code: value });
    case 'otp':
      return createComponent('url', { type: 'text', text: parameters.find(({ part }) => part === 'body')?.value });
    default:
      return value ? createComponent('url', { type: 'text', text: value }) : null;
  }
}

/** Converts a template message's `details` to the `template` object of a send request. */
export function createTemplatePayload({ name, languageCode, content, parameters }, mediaByAttachmentId) {
  function createComponents({ buttons }, cardIndex) {
    const sectionParameters = parameters.filter((parameter) => parameter.cardIndex === cardIndex);
    const textComponents = ['header', 'body'].map((type) => ({
      type,
      parameters: sectionParameters
        .filter(({ part }) => part === type)
        .map((parameter) => createParameter(parameter, mediaByAttachmentId)),
    }));
    const buttonComponents = buttons.map((button, index) => createButtonComponent(button, index, sectionParameters));
    return [...textComponents, ...buttonComponents].filter((component) => component?.parameters.length > 0);
  }

  const cards = content.cards.map((card, index) => ({ card_index: index, components: createComponents(card, index) }));
  return {
    name,
    language: { code: languageCode },
    components: [...createComponents(content, null), ...(cards.length > 0 ? [{ type: 'carousel', cards }] : [])],
  };
}
