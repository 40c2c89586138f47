import { encodeBase64 } from './memoryFiles';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Stands in for services/pickers.js. Every pick is cancelled, and a converted image is only a JPEG signature. */
export function createMemoryPickers() {
  return {
    pickFile: async () => null,
    convertToJpeg: async () => `data:image/jpeg;base64,${encodeBase64(JPEG_SIGNATURE)}`,
  };
}
