// A string matches any part of a control's name. These match its start, or all of it.

export function matchStart(text) {
  return new RegExp(`^${text}`);
}

export function matchWhole(text) {
  return new RegExp(`^${text}$`);
}
