// Rules of stored files, declared once for the app and for the server.

export const MAXIMUM_MEDIA_BYTES = 20 * 1024 * 1024;
export const MAXIMUM_ACCOUNT_MEDIA_BYTES = 500 * 1024 * 1024;
export const PDF_MIME = 'application/pdf';

const URL_PREFIX = 'media://';

// A null byte matches any value.
const SIGNATURES = {
  [PDF_MIME]: [0x25, 0x50, 0x44, 0x46, 0x2d],
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  'image/webp': [0x52, 0x49, 0x46, 0x46, null, null, null, null, 0x57, 0x45, 0x42, 0x50],
};

export const MIMES_BY_KIND = {
  report: [PDF_MIME],
  drawing: [PDF_MIME, 'image/jpeg', 'image/png'],
  rendering: ['image/jpeg', 'image/png', 'image/webp'],
};

/** Returns the MIME type that the magic bytes of `bytes` identify, or null. */
export function detectMime(bytes) {
  const matchesSignature = (mime) => SIGNATURES[mime].every((byte, index) => byte === null || byte === bytes[index]);
  return Object.keys(SIGNATURES).find(matchesSignature) ?? null;
}

/** Returns the reason why a file cannot be stored, `mediaTooLarge` or `mediaTypeInvalid`, or null. */
export function findMediaRefusal(kind, bytes, mime) {
  if (bytes.length > MAXIMUM_MEDIA_BYTES) return 'mediaTooLarge';
  return MIMES_BY_KIND[kind].includes(mime) && detectMime(bytes) === mime ? null : 'mediaTypeInvalid';
}

export function formatMediaUrl(id) {
  return `${URL_PREFIX}${id}`;
}

/** Returns the id in a media URL, or null if `url` is not one. */
export function parseMediaUrl(url) {
  const id = url.slice(URL_PREFIX.length);
  return url.startsWith(URL_PREFIX) && /^[\w-]{1,64}$/.test(id) ? id : null;
}
