/** Returns at most `maximumLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function truncateText(text, maximumLength) {
  return text.slice(0, maximumLength).replace(/[\uD800-\uDBFF]$/, '');
}
