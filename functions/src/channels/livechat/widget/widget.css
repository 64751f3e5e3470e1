:host {
  all: initial;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
.badge:empty {
  display: none !important;
}

.widget {
  --primary: #028578;
  --header: #026158;
  --card: #fff;
  --thread: #f6f3ee;
  --reply: #fff;
  --field: #f0f2f5;
  --text: #0b141a;
  --muted: #54656f;
  --link: #00695c;
  --danger: #c62828;
  --danger-container: #fdecea;
  position: fixed;
  z-index: 2147483000;
  inset-block-end: max(20px, env(safe-area-inset-bottom));
  inset-inline-end: 20px;
  color: var(--text);
  font:
    15px/1.45 Roboto,
    system-ui,
    sans-serif;
}
@media (prefers-color-scheme: dark) {
  .widget {
    --card: #16222c;
    --thread: #0b141a;
    --reply: #232626;
    --field: #1f2c33;
    --text: #fff;
    --muted: #9aa8b1;
    --link: #5eead9;
    --danger: #ff8a80;
    --danger-container: #3a1512;
    color-scheme: dark;
  }
}

button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}
svg {
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border-radius: 50%;
}
.attach {
  color: var(--muted);
}
.close {
  outline-color: #fff;
}
.send,
.chat {
  background: var(--primary);
  color: #fff;
}
.chat {
  position: relative;
  width: 60px;
  height: 60px;
  border-radius: 20px;
  box-shadow: 0 4px 14px #0004;
}
.chat svg {
  width: 28px;
  height: 28px;
}
.badge {
  position: absolute;
  inset-block-start: -6px;
  inset-inline-end: -6px;
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: #c62828;
  font-size: 12px;
  font-weight: 700;
  line-height: 22px;
}

section {
  display: flex;
  flex-direction: column;
  width: 372px;
  height: min(620px, 100dvh - 40px);
  overflow: hidden;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 8px 40px #0004;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-block: 14px;
  padding-inline: 20px 8px;
  background: var(--header);
  color: #fff;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 18px;
}
header p {
  color: #c0d8d5;
  font-size: 13px;
}

/* The reversed column keeps the newest message in view as content loads. */
.history {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 12px;
  overflow-y: auto;
  overscroll-behavior: contain;
  background: var(--thread);
  outline-offset: -2px;
}
.history > div {
  margin-block-end: auto;
}
.welcome {
  padding: 12px 16px 20px;
  color: var(--muted);
  text-align: center;
}
.log {
  display: flex;
  flex-direction: column;
  gap: 6px;
}
.bubble {
  max-width: 82%;
  padding: 7px 11px;
  border-radius: 14px;
  overflow-wrap: anywhere;
}
.bubble p {
  white-space: pre-wrap;
}
.reply {
  align-self: flex-start;
  border-start-start-radius: 4px;
  background: var(--reply);
}
.own {
  --link: #5eead9;
  --muted: #c0d8d5;
  align-self: flex-end;
  border-start-end-radius: 4px;
  background: var(--header);
  color: #fff;
}
.failed {
  --link: var(--danger);
  --muted: var(--danger);
  background: var(--danger-container);
  color: var(--text);
}
a {
  color: var(--link);
}
.bubble > a {
  display: block;
}
img {
  display: block;
  max-width: 100%;
  max-height: 220px;
  margin-block: 4px;
  border-radius: 8px;
}
small {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 6px;
  color: var(--muted);
  font-size: 12px;
}
small button {
  min-width: 44px;
  min-height: 44px;
  font-weight: 700;
  text-decoration: underline;
}
.notice:not(:empty) {
  padding: 8px 16px;
  background: var(--danger-container);
  color: var(--danger);
  font-size: 13px;
}

fieldset {
  display: grid;
  gap: 10px;
  min-width: 0;
  padding: 14px 16px 4px;
  border: 0;
}
label {
  display: grid;
  gap: 4px;
  color: var(--muted);
  font-size: 13px;
}
/* Below 16px, iOS zooms the page when a field gets the focus. */
input,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 14px;
  color: var(--text);
  font-size: 16px;
}
input {
  border: 1px solid var(--muted);
  border-radius: 12px;
}
textarea {
  max-height: 120px;
  border-radius: 22px;
  background: var(--field);
  resize: none;
  field-sizing: content;
  unicode-bidi: plaintext;
}
::placeholder {
  color: var(--muted);
}
.composer {
  display: flex;
  align-items: flex-end;
  gap: 8px;
  padding: 10px;
}

@media (max-width: 480px) {
  section {
    position: fixed;
    inset: 0;
    width: auto;
    height: 100dvh;
    padding-block-end: env(safe-area-inset-bottom);
    border-radius: 0;
  }
}
@media (prefers-reduced-motion: no-preference) {
  section {
    animation: appear 180ms ease-out;
  }
}
@keyframes appear {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}
