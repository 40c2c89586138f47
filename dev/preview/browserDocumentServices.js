import { PDF_MIME } from '@saoek/engine/media.js';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createPickers } from '../../services/pickers';
import { createMemoryDocumentServices } from '../standIns/memoryDocumentServices';
import { encodeBase64, fetchBytes } from '../standIns/memoryFiles';

/** A frame ignores the viewport tag, so this scales the document to fit as a phone's web view does. */
function FrameHtmlView({ html, accessibilityLabel, style }) {
  const [size, onLayout] = useLayoutSize({ width: 390, height: 600 });
  const documentWidth = Number(html.match(/name="viewport" content="width=(\d+)/)[1]);
  const scale = size.width / documentWidth;
  const frameStyle = { position: 'absolute', border: 0, transform: `scale(${scale})`, transformOrigin: '0 0' };
  return (
    <View style={[{ flex: 1, overflow: 'hidden' }, style]} onLayout={onLayout}>
      <iframe
        title={accessibilityLabel}
        sandbox=""
        srcDoc={html}
        style={{ ...frameStyle, width: documentWidth, height: size.height / scale }}
      />
    </View>
  );
}

async function downloadFile({ fileName, bytes, mime = PDF_MIME }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mime }));
  link.download = fileName;
  link.click();
}

/** A page cannot make a PDF, so the browser's print dialog shows the document and the stored PDF is blank. */
function openPrintDialog(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.onload = async () => {
    await frame.contentDocument.fonts.ready;
    frame.contentWindow.onafterprint = () => frame.remove();
    frame.contentWindow.print();
  };
  document.body.append(frame);
}

/** Every source opens the browser's file dialog. */
async function pickFile() {
  const { assets } = await getDocumentAsync();
  return assets?.[0] ?? null;
}

/** Returns the browser preview's `files`, `pickers`, `printer`, `sharing` and `HtmlView`. */
export function createBrowserDocumentServices() {
  const { files, printer } = createMemoryDocumentServices();
  return {
    files: {
      ...files,
      readAssetBase64: async (assetModule) => encodeBase64(await fetchBytes(Asset.fromModule(assetModule).uri)),
    },
    pickers: { pickFile, convertToJpeg: createPickers().convertToJpeg },
    printer: {
      createPdf(html) {
        openPrintDialog(html);
        return printer.createPdf(html);
      },
      openPdf: downloadFile,
    },
    sharing: { shareFile: downloadFile },
    HtmlView: FrameHtmlView,
  };
}
