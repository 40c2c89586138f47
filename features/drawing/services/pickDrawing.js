import { findDrawingRefusal, isHeif, MAXIMUM_FILE_NAME_LENGTH } from '@saoek/engine/drawing.js';
import { detectMime, MAXIMUM_MEDIA_BYTES } from '@saoek/engine/media.js';
import { ServiceError } from '../../../services/serviceError';
import { truncateText } from '../../../utils/truncateText';

/**
 * Lets the user pick from `source`, and returns `{ fileName, bytes, mime }`, or null if they cancel. A photo is named
 * `photoName`. Rejects with the reason of `findDrawingRefusal` or `cameraDenied`.
 */
export async function pickDrawing({ pickers, files }, source, photoName) {
  const file = await pickers.pickFile(source);
  if (!file) return null;
  // The size is checked first, so that a very large file is never read into memory.
  if (file.size > MAXIMUM_MEDIA_BYTES) throw new ServiceError('mediaTooLarge');

  const pickedBytes = await files.readUri(file.uri);
  const bytes = isHeif(pickedBytes) ? await files.readUri(await pickers.convertToJpeg(file.uri)) : pickedBytes;
  const reason = findDrawingRefusal(bytes);
  if (reason) throw new ServiceError(reason);
  return {
    fileName: truncateText(file.name?.trim() || photoName, MAXIMUM_FILE_NAME_LENGTH),
    bytes,
    mime: detectMime(bytes),
  };
}
