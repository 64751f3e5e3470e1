/** Cuts between code points, so that no emoji is split. */
export function truncateText(text, maxLength) {
  return text.length <= maxLength ? text : [...text.slice(0, maxLength * 2)].slice(0, maxLength).join('');
}
