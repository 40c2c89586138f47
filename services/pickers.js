import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { ServiceError } from './serviceError';

// High enough to keep thin lines and small dimensions legible.
const JPEG_QUALITY = 0.9;

const IMAGE_OPTIONS = {
  mediaTypes: ['images'],
  quality: JPEG_QUALITY,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function launchCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new ServiceError('cameraDenied');
  return launchCameraAsync(IMAGE_OPTIONS);
}

// The system's file and photo pickers need no permission.
const LAUNCHERS = {
  files: () => getDocumentAsync(),
  photos: () => launchImageLibraryAsync(IMAGE_OPTIONS),
  camera: launchCamera,
};

export function createPickers() {
  return {
    /** `source` is `files`, `photos` or `camera`. Returns `{ uri, name, size }`, or null if the user cancels. */
    async pickFile(source) {
      const { canceled, assets } = await LAUNCHERS[source]();
      if (canceled) return null;
      const [{ uri, name = null }] = assets;
      return { uri, name, size: new File(uri).size };
    },

    /** Returns the URI of a JPEG copy of the image at `uri`. */
    async convertToJpeg(uri) {
      const image = await ImageManipulator.manipulate(uri).renderAsync();
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    },
  };
}
