import { detectMime } from '@saoek/engine/media.js';

export function encodeBase64(bytes) {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(content) {
  return Uint8Array.from(atob(content), (character) => character.charCodeAt(0));
}

export async function fetchBytes(uri) {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

function createMemoryFileStore() {
  const contents = new Map();
  const listPaths = (directoryPath) => [...contents.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  async function read(path) {
    if (!contents.has(path)) throw new Error(`File ${path} does not exist.`);
    return contents.get(path);
  }

  return {
    write: async (path, bytes) => void contents.set(path, bytes),
    writeBase64: async (path, content) => void contents.set(path, decodeBase64(content)),
    read,
    readBase64: async (path) => encodeBase64(await read(path)),
    exists: async (path) => contents.has(path),
    list: async (directoryPath) => listPaths(directoryPath).map((path) => path.slice(directoryPath.length + 1)),
    remove: async (path) => void contents.delete(path),
    removeDirectory: async (directoryPath) => listPaths(directoryPath).forEach((path) => contents.delete(path)),

    async getUri(path) {
      const bytes = await read(path);
      return `data:${detectMime(bytes)};base64,${encodeBase64(bytes)}`;
    },
  };
}

/** Stands in for services/files.js. Its URIs are data URIs, and its assets are empty. */
export function createMemoryFiles() {
  return {
    cache: createMemoryFileStore(),
    documents: createMemoryFileStore(),
    readUri: fetchBytes,
    readAssetBase64: async () => '',
  };
}
