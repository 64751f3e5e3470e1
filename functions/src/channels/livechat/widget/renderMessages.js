import { createElement } from './elements.js';

const TOKEN_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)]|\*[^\s*][^*\n]*\*)/;
const IMAGE_MIME_PATTERN = /^image\/(jpeg|png|webp|gif)$/;

function createLink(url, content) {
  return createElement('a', { href: url, target: '_blank', rel: 'noopener noreferrer' }, content);
}

// Splitting on a capturing pattern puts each link or *bold* span at an odd index.
function formatText(text) {
  return text.split(TOKEN_PATTERN).map((part, index) => {
    if (index % 2 === 0) {
      return part;
    }
    return part.startsWith('*') ? createElement('strong', {}, part.slice(1, -1)) : createLink(part, part);
  });
}

function createFileLink({ name, mime, url }, texts) {
  const label = name ?? texts.file;
  return createLink(url, IMAGE_MIME_PATTERN.test(mime) ? createElement('img', { src: url, alt: label }) : label);
}

function createBubble(className, body, ...children) {
  return createElement(
    'div',
    { class: `bubble ${className}` },
    body && createElement('p', { dir: 'auto' }, ...formatText(body)),
    ...children,
  );
}

function createMessageBubble(message, { texts, language }) {
  const time = new Date(message.at).toLocaleTimeString(language, { timeStyle: 'short', numberingSystem: 'latn' });
  const author = message.isAutomatic ? texts.automatic : message.authorName;
  return createBubble(
    message.isOwn ? 'own' : 'reply',
    message.body,
    ...message.files.map((file) => createFileLink(file, texts)),
    createElement('small', {}, author && createElement('bdi', {}, author), createElement('time', {}, time)),
  );
}

function createUnsentBubble(entry, { texts, retryEntry }) {
  const retryButton = createElement('button', { type: 'button' }, texts.retry);
  retryButton.addEventListener('click', () => retryEntry(entry));
  return createBubble(
    entry.failure ? 'own failed' : 'own',
    entry.body ?? entry.file.name,
    createElement('small', {}, texts[entry.failure ?? 'sending'], entry.failure && retryButton),
  );
}

/** Keeps the elements of unchanged messages, so that a screen reader announces only the new ones. */
export function renderMessages(log, { messages, unsentEntries }, options) {
  const rows = [
    ...messages.map((message) => ({
      key: message.id,
      files: message.files,
      createRow: () => createMessageBubble(message, options),
    })),
    ...unsentEntries.map((entry) => ({
      key: `${entry.id} ${entry.failure}`,
      files: [],
      createRow: () => createUnsentBubble(entry, options),
    })),
  ];
  [...log.children]
    .filter((child) => !rows.some(({ key }) => key === child.dataset.key))
    .forEach((child) => child.remove());

  rows.forEach(({ key, files, createRow }, index) => {
    if (log.children[index]?.dataset.key !== key) {
      log.insertBefore(createRow(), log.children[index] ?? null).dataset.key = key;
    }
    // A file's signed URL expires, and each update renews it.
    log.children[index]
      .querySelectorAll(':scope > a')
      .forEach((link, fileIndex) => link.setAttribute('href', files[fileIndex].url));
  });
}
