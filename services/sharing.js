import { shareAsync } from 'expo-sharing';
import { EXPORT_DIRECTORY } from './mediaStore';

/** Writes a file for another app to read, in place of the previous one, and returns its URI. */
export async function writeExportFile(files, fileName, bytes) {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await files.cache.removeDirectory(EXPORT_DIRECTORY);
  await files.cache.write(path, bytes);
  return files.cache.getUri(path);
}

export function createSharing(files) {
  return {
    /** Opens the system's share sheet. `fileName` comes from `createFileName`. */
    async shareFile({ fileName, bytes, mime }) {
      await shareAsync(await writeExportFile(files, fileName, bytes), { mimeType: mime, dialogTitle: fileName });
    },
  };
}
