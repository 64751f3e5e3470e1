// Written from Meta's documentation and not from the app's validator, so that the two can disagree.

function countVariables(text = '') {
  return new Set(text.match(/{{\d+}}/g)).size;
}

function isValidComponent({ type, format, text, example, buttons, cards }, handles) {
  switch (type) {
    case 'HEADER':
      return format === 'TEXT'
        ? countVariables(text) === (example?.header_text.length ?? 0)
        : handles.has(example?.header_handle[0]);
    case 'BODY':
      return countVariables(text) === (example?.body_text[0].length ?? 0) && !/^{{|}}$/.test(text);
    case 'BUTTONS':
      return buttons.every(
        (button) => button.type !== 'URL' || countVariables(button.url) === (button.example?.length ?? 0),
      );
    case 'CAROUSEL':
      return cards.length >= 2 && cards.every((card) => findTemplateRefusal(card, handles) === null);
    default:
      return type === 'FOOTER';
  }
}

/** Returns Meta's explanation for refusing a definition, or null. `handles` is the set of uploaded sample files. */
export function findTemplateRefusal({ components }, handles) {
  const invalidComponent = components.find((component) => !isValidComponent(component, handles));
  return invalidComponent ? `The component of type ${invalidComponent.type} is invalid.` : null;
}
