import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { writeExportFile } from './sharing';

// In points. The text zoom keeps Android's font size setting from overflowing the pages.
const A4_OPTIONS = { width: 595, height: 842, margins: { top: 0, right: 0, bottom: 0, left: 0 }, textZoom: 100 };

export function createPrinter(files) {
  return {
    /** Returns the bytes of an A4 PDF of `html`. */
    async createPdf(html) {
      const file = new File((await printToFileAsync({ html, ...A4_OPTIONS })).uri);
      const bytes = await file.bytes();
      file.delete();
      return bytes;
    },

    /** Shows a PDF in the system's print preview, from which it can be read, printed or saved. */
    async openPdf({ fileName, bytes }) {
      await printAsync({ uri: await writeExportFile(files, fileName, bytes) }).catch((error) => {
        // iOS reports closing the preview without printing as an error.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
      });
    },
  };
}
