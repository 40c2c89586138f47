import { HtmlView } from '../components/HtmlView';
import { createFiles } from './files';
import { createPickers } from './pickers';
import { createPrinter } from './printer';
import { createSharing } from './sharing';

/** Builds the phone's services for files, picking, printing, sharing and showing HTML. */
export function createDocumentServices() {
  const files = createFiles();
  return { files, pickers: createPickers(), printer: createPrinter(files), sharing: createSharing(files), HtmlView };
}
