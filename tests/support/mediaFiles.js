import { randomBytes } from 'node:crypto';

/** Returns `size` bytes that start as a PDF does. */
export function createPdfBytes(size = 64) {
  const bytes = randomBytes(size);
  bytes.write('%PDF-');
  return bytes;
}
