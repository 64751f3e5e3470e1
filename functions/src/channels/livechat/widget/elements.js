const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const ICON_PATHS = {
  chat: 'M21 11.5a8.5 8.5 0 0 1-12.4 7.6L3 21l1.9-5.6A8.5 8.5 0 1 1 21 11.5Z',
  close: 'M6 6l12 12M18 6 6 18',
  attach: 'M12 5v14M5 12h14',
  send: 'M12 19V5M6 11l6-6 6 6',
};

/** A string among `children` becomes a text node, so no text is ever parsed as markup. Falsy children are skipped. */
export function createElement(tagName, attributes = {}, ...children) {
  const element = document.createElement(tagName);
  Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
  element.append(...children.filter(Boolean));
  return element;
}

export function createIconButton(iconName, label, attributes) {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  icon.appendChild(document.createElementNS(SVG_NAMESPACE, 'path')).setAttribute('d', ICON_PATHS[iconName]);
  return createElement(
    'button',
    { type: 'button', class: `icon ${iconName}`, 'aria-label': label, ...attributes },
    icon,
  );
}
