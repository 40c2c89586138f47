// Input rules of accounts, declared once for the app's forms and for the server.
import { z } from 'zod';

export const LANGUAGES = ['th', 'en'];
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const DELETION_CONFIRMATION = 'DELETE';

const THAI_ZERO_CODE_POINT = 0x0e50;

/** Removes white space, including the zero-width space that Thai text often carries when it is pasted. */
function removeSpaces(text) {
  return text.replace(/[\s\u200b]/g, '');
}

/** Returns the digits of a typed or pasted code, with Thai digits converted. */
export function extractDigits(text) {
  return text.replace(/[๐-๙]/g, (digit) => digit.codePointAt(0) - THAI_ZERO_CODE_POINT).replace(/\D/g, '');
}

export const emailSchema = z
  .string()
  .transform((text) => removeSpaces(text).toLowerCase())
  .pipe(z.email().max(254));

export const codeSchema = z.string().transform(extractDigits).pipe(z.string().length(CODE_LENGTH));
