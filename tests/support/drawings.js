import { randomUUID } from 'node:crypto';

export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16]);
export const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

function serializePdf(padding, trailerEntries) {
  const content = `50 50 495 742 re S\n%${padding}`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R>>',
    `<</Length ${String(content.length).padStart(10, '0')}>>\nstream\n${content}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let table = 'xref\n0 5\n0000000000 65535 f \n';
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const tableOffset = String(body.length).padStart(10, '0');
  return `${body}${table}trailer\n<</Size 5/Root 1 0 R${trailerEntries}>>\nstartxref\n${tableOffset}\n%%EOF\n`;
}

/** Returns a valid one-page PDF of exactly `size` bytes, with `trailerEntries` added to its trailer. */
export function createDrawingPdf({ size = 1000, trailerEntries = '' } = {}) {
  const padding = ''.padEnd(size - serializePdf('', trailerEntries).length, randomUUID());
  return Buffer.from(serializePdf(padding, trailerEntries), 'latin1');
}

export function createEncryptedPdf() {
  return createDrawingPdf({ trailerEntries: '/Encrypt 5 0 R' });
}
