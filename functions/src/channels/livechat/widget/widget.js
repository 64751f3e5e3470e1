import { getToken, postRequest } from './chatClient.js';
import { createChat } from './createChat.js';
import { createView } from './createView.js';
import { MAX_FILE_BYTES } from './limits.js';
import { renderMessages } from './renderMessages.js';
import { WIDGET_TEXTS } from './texts.js';

const ACTIVE_CHAT_MS = 24 * 60 * 60 * 1000;

function chooseLanguage(defaultLanguage) {
  return [document.documentElement.lang, ...navigator.languages, defaultLanguage, 'en']
    .map((tag) => tag.split('-')[0].toLowerCase())
    .find((language) => Object.hasOwn(WIDGET_TEXTS, language));
}

function startWidget(settings) {
  const language = chooseLanguage(settings.defaultLanguage);
  const texts = WIDGET_TEXTS[language];
  const view = createView({ settings, texts, language });
  const { panel, launcher, form, textInput, fileInput } = view;
  const chat = createChat({
    getProfile: () => Object.fromEntries(new FormData(form)),
    shouldKeepPolling,
    onChange: renderChat,
  });

  // Each poll costs reads and holds a request open, and a visitor keeps the token for months.
  function shouldKeepPolling() {
    const hasRecentMessage = chat.state.messages.some(({ at }) => at > Date.now() - ACTIVE_CHAT_MS);
    return !document.hidden && (!panel.hidden || hasRecentMessage);
  }

  function refreshChat() {
    renderChat();
    if (!document.hidden) {
      chat.pollMessages();
    }
  }

  function renderChat() {
    chat.reportReceipt(panel.hidden || document.hidden ? 'delivered' : 'read');
    const unreadCount = chat.state.messages.filter(({ isOwn, isRead }) => !isOwn && !isRead).length;
    view.badge.textContent = unreadCount || '';
    view.notice.textContent = chat.state.isConnected ? '' : texts.reconnecting;
    view.profileFields.hidden = Boolean(getToken());
    renderMessages(view.log, chat.state, { texts, language, retryEntry: chat.retryEntry });
  }

  function setPanelOpen(isOpen) {
    panel.hidden = !isOpen;
    launcher.hidden = isOpen;
    (isOpen ? textInput : launcher).focus();
    refreshChat();
  }

  function sendContent(content) {
    chat.sendContent(content);
    view.history.scrollTop = view.history.scrollHeight;
  }

  function submitText(event) {
    event.preventDefault();
    const body = textInput.value.trim();
    if (body) {
      textInput.value = '';
      sendContent({ body });
    }
    textInput.focus();
  }

  function submitFile() {
    const [file] = fileInput.files;
    fileInput.value = '';
    if (file?.size > 0 && file.size <= MAX_FILE_BYTES) {
      sendContent({ file });
    } else if (file) {
      view.notice.textContent = texts.invalidFile;
    }
  }

  function handleKeyDown(event) {
    // The page's own shortcuts must not react to typing in the widget.
    event.stopPropagation();
    if (event.key === 'Escape') {
      setPanelOpen(false);
    } else if (event.key === 'Enter' && event.target === textInput && !event.shiftKey && !event.isComposing) {
      event.preventDefault();
      form.requestSubmit();
    }
  }

  launcher.addEventListener('click', () => setPanelOpen(true));
  view.closeButton.addEventListener('click', () => setPanelOpen(false));
  view.attachButton.addEventListener('click', () => form.reportValidity() && fileInput.click());
  fileInput.addEventListener('change', submitFile);
  form.addEventListener('submit', submitText);
  panel.addEventListener('keydown', handleKeyDown);
  document.addEventListener('visibilitychange', refreshChat);
  chat.pollMessages();
}

postRequest('settings').then(startWidget, (error) => {
  console.warn(`Live chat did not start. Check that ${location.origin} is an allowed origin of the channel.`, error);
});
