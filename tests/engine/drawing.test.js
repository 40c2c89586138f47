import { findDrawingRefusal, isHeif } from '@saoek/engine/drawing.js';
import { MAXIMUM_MEDIA_BYTES } from '@saoek/engine/media.js';
import { createDrawingPdf, createEncryptedPdf, HEIC_BYTES, JPEG_BYTES } from '../support/drawings';

test.each([
  ['a PDF of exactly 20 MiB', createDrawingPdf({ size: MAXIMUM_MEDIA_BYTES })],
  ['a JPEG', JPEG_BYTES],
  ['a PDF that only mentions encryption', createDrawingPdf({ trailerEntries: '/Title(/Encrypt it)/Encryption 1' })],
])('accepts %s', (_name, bytes) => {
  expect(findDrawingRefusal(bytes)).toBeNull();
});

test.each([
  ['an empty file', Buffer.alloc(0), 'drawingEmpty'],
  ['one byte over 20 MiB', createDrawingPdf({ size: MAXIMUM_MEDIA_BYTES + 1 }), 'mediaTooLarge'],
  ['a DWG file', Buffer.from('AC1032'), 'mediaTypeInvalid'],
  ['a WebP image', Buffer.from('RIFF0000WEBPVP8 '), 'mediaTypeInvalid'],
  ['a PDF that refers to an encryption dictionary', createEncryptedPdf(), 'drawingEncrypted'],
  [
    'a PDF with an inline encryption dictionary',
    createDrawingPdf({ trailerEntries: '/Encrypt<</V 2>>' }),
    'drawingEncrypted',
  ],
])('refuses %s', (_name, bytes, expectedReason) => {
  expect(findDrawingRefusal(bytes)).toBe(expectedReason);
});

test('tells a HEIC photo from a video in the same container', () => {
  expect([isHeif(HEIC_BYTES), isHeif(Buffer.from('\0\0\0\x18ftypmp42'))]).toEqual([true, false]);
});
