import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createPickers } from '../../../services/pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1234 })) }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/plan.pdf', name: 'plan.pdf' }] };
const { pickFile } = createPickers();

beforeEach(() => {
  jest.clearAllMocks();
  for (const launch of [getDocumentAsync, launchCameraAsync, launchImageLibraryAsync]) launch.mockResolvedValue(PICKED);
});

test('measures a file whose picker reports no size', async () => {
  expect(await pickFile('files')).toEqual({ uri: 'file:///cache/plan.pdf', name: 'plan.pdf', size: 1234 });
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile('files')).toBeNull();
});

test.each(['files', 'photos'])('asks for no permission to pick from %s', async (source) => {
  await pickFile(source);
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('opens the camera once it is permitted', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await pickFile('camera');
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});

test('rejects when the camera is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickFile('camera')).rejects.toMatchObject({ reason: 'cameraDenied' });
});
