// Rules of an uploaded drawing and of the BOQ drafted from it, declared once for the app and the server.
import { z } from 'zod';
import { CATEGORIES, TEXT_LIMITS } from './boq/items.js';
import { detectMime, findMediaRefusal, PDF_MIME } from './media.js';

export const MAXIMUM_FILE_NAME_LENGTH = 120;
export const MAXIMUM_DRAFT_ITEM_COUNT = 200;
export const DRAFT_UNITS = ['m', 'm²', 'm³', 'kg', 'pile', 'piece', 'set', 'lumpSum'];

const HEIF_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'];
const ENCRYPT_ENTRY = /^\/Encrypt\s*(\d+\s+\d+\s+R|<<)/;
const SLASH = '/'.charCodeAt(0);
const CAPITAL_E = 'E'.charCodeAt(0);

// The limits of `sheet` and `assumption` let both fit in the note of a BOQ item.
export const draftItemSchema = z.object({
  category: z.enum(CATEGORIES),
  description: z.string().trim().min(1).max(TEXT_LIMITS.description),
  unit: z.enum(DRAFT_UNITS),
  quantity: z.number().min(0.01).max(1e6),
  sheet: z.string().trim().min(1).max(60),
  assumption: z.string().trim().min(1).max(400),
});

function readAscii(bytes, start, length) {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}

/** Returns whether `bytes` are a HEIF image, such as an iPhone's HEIC photo. */
export function isHeif(bytes) {
  return readAscii(bytes, 4, 4) === 'ftyp' && HEIF_BRANDS.includes(readAscii(bytes, 8, 4));
}

/** A trailer is never compressed or encrypted, but it can be anywhere in the file. */
function hasEncryptEntry(bytes) {
  for (let index = bytes.indexOf(SLASH); index >= 0; index = bytes.indexOf(SLASH, index + 1)) {
    if (bytes[index + 1] === CAPITAL_E && ENCRYPT_ENTRY.test(readAscii(bytes, index, 32))) return true;
  }
  return false;
}

/** Returns `drawingEmpty`, `mediaTooLarge`, `mediaTypeInvalid` or `drawingEncrypted`, or null for a usable drawing. */
export function findDrawingRefusal(bytes) {
  if (bytes.length === 0) return 'drawingEmpty';
  const mime = detectMime(bytes);
  const mediaRefusal = findMediaRefusal('drawing', bytes, mime);
  if (mediaRefusal) return mediaRefusal;
  return mime === PDF_MIME && hasEncryptEntry(bytes) ? 'drawingEncrypted' : null;
}
