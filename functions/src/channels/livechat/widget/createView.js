import { createElement, createIconButton } from './elements.js';
import { MAX_BODY_LENGTH, MAX_VISITOR_NAME_LENGTH } from './limits.js';

function createField(label, attributes) {
  return createElement('label', {}, label, createElement('input', { autocomplete: attributes.name, ...attributes }));
}

/** Adds the widget to the page, in a shadow root that the page's styles do not reach, and returns its elements. */
export function createView({ settings, texts, language }) {
  const view = {
    launcher: createIconButton('chat', texts.open, { 'aria-haspopup': 'dialog' }),
    badge: createElement('span', { class: 'badge', id: 'badge' }),
    closeButton: createIconButton('close', texts.close),
    attachButton: createIconButton('attach', texts.attach),
    log: createElement('div', { class: 'log', role: 'log', 'aria-label': texts.messages }),
    notice: createElement('p', { class: 'notice', role: 'status' }),
    fileInput: createElement('input', { type: 'file', hidden: '' }),
    textInput: createElement('textarea', {
      rows: 1,
      maxlength: MAX_BODY_LENGTH,
      placeholder: texts.write,
      'aria-label': texts.write,
    }),
    profileFields: createElement(
      'fieldset',
      {},
      createField(texts.name, { name: 'name', maxlength: MAX_VISITOR_NAME_LENGTH }),
      createField(texts.email, { name: 'email', type: 'email', pattern: '.+@.+\\..+', maxlength: 254 }),
    ),
  };
  view.form = createElement(
    'form',
    {},
    view.profileFields,
    createElement(
      'div',
      { class: 'composer' },
      view.attachButton,
      view.fileInput,
      view.textInput,
      createIconButton('send', texts.send, { type: 'submit' }),
    ),
  );
  view.history = createElement(
    'div',
    { class: 'history', tabindex: 0 },
    createElement('div', {}, createElement('p', { class: 'welcome' }, texts.welcome), view.log),
  );
  const title = createElement(
    'div',
    {},
    createElement('h2', {}, settings.name),
    createElement('p', {}, settings.isOpen ? texts.online : texts.away),
  );
  view.panel = createElement(
    'section',
    { role: 'dialog', 'aria-label': settings.name, hidden: '' },
    createElement('header', {}, title, view.closeButton),
    view.history,
    view.notice,
    view.form,
  );
  view.launcher.append(view.badge);
  view.launcher.setAttribute('aria-describedby', view.badge.id);

  const direction = language === 'ar' ? 'rtl' : 'ltr';
  const container = createElement(
    'div',
    { class: 'widget', lang: language, dir: direction, hidden: '' },
    view.panel,
    view.launcher,
  );
  const stylesheet = createElement('link', { rel: 'stylesheet', href: new URL('widget.css', import.meta.url) });
  stylesheet.addEventListener('load', () => container.removeAttribute('hidden'));
  document.body.appendChild(createElement('dostika-chat')).attachShadow({ mode: 'open' }).append(stylesheet, container);
  return view;
}
