import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Creates a file store whose paths are relative to `rootDirectory`. */
function createFileStore(rootDirectory) {
  const getFile = (path) => new File(rootDirectory, path);

  /** Writes under a temporary name first, so that an interrupted write leaves no truncated file at `path`. */
  async function writeFile(path, content, options) {
    const temporaryFile = new File(Paths.cache, `partial-${randomUUID()}`);
    temporaryFile.create();
    temporaryFile.write(content, options);
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(file, { overwrite: true });
  }

  return {
    write: (path, bytes) => writeFile(path, bytes, {}),
    writeBase64: (path, content) => writeFile(path, content, { encoding: 'base64' }),
    read: (path) => getFile(path).bytes(),
    readBase64: (path) => getFile(path).base64(),
    exists: async (path) => getFile(path).exists,
    getUri: async (path) => getFile(path).uri,

    async list(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async remove(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },

    async removeDirectory(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      if (directory.exists) directory.delete();
    },
  };
}

/** Creates the file service. The system may empty `cache` at any time, and keeps `documents`. */
export function createFiles() {
  return {
    cache: createFileStore(Paths.cache),
    documents: createFileStore(Paths.document),
    readUri: (uri) => new File(uri).bytes(),

    async readAssetBase64(assetModule) {
      const asset = await Asset.fromModule(assetModule).downloadAsync();
      return new File(asset.localUri).base64();
    },
  };
}
