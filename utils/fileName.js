// File systems allow 255 bytes, and a character takes up to 4 in UTF-8.
const MAXIMUM_STEM_LENGTH = 60;

// Reserved on Android, iOS or Windows, or special in a file URI.
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f\u200b-\u200f\u202a-\u202e/\\:*?"<>|#%[\]{}^`]+/g;

/** Returns a valid file name made from the user's `title`, such as `A B ทดสอบ.pdf` from `A/B: "ทดสอบ"`. */
export function createFileName(title, extension) {
  const words = title.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const stem = [...words.replace(/^[ .]+/, '')].slice(0, MAXIMUM_STEM_LENGTH).join('');
  return `${stem.replace(/[ .]+$/, '') || 'SaoEk'}.${extension}`;
}
