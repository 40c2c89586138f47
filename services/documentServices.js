import { HtmlView } from '../components/HtmlView';
import { createFiles } from './files';
import { createPrinter } from './printer';
import { createSharing } from './sharing';

/** Builds the phone's services for files, printing, sharing and showing HTML. */
export function createDocumentServices() {
  const files = createFiles();
  return { files, printer: createPrinter(files), sharing: createSharing(files), HtmlView };
}
