import { View } from 'react-native';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryPickers } from './memoryPickers';

const BLANK_PDF = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj
trailer<</Root 1 0 R>>
%%EOF`;

/**
 * Stands in for the phone's `files`, `pickers`, `printer`, `sharing` and `HtmlView`. Every PDF is one blank page. Calls are
 * recorded in `printer.printedHtml`, `printer.openedFiles` and `sharing.sharedFiles`.
 */
export function createMemoryDocumentServices() {
  const printedHtml = [];
  const openedFiles = [];
  const sharedFiles = [];
  return {
    files: createMemoryFiles(),
    pickers: createMemoryPickers(),
    printer: {
      printedHtml,
      openedFiles,
      async createPdf(html) {
        printedHtml.push(html);
        return new TextEncoder().encode(BLANK_PDF);
      },
      openPdf: async (file) => void openedFiles.push(file),
    },
    sharing: { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) },
    HtmlView: (props) => <View testID="html-view" {...props} />,
  };
}
