import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const MANIFEST_EXTENSION = '.json';
const CONTENT_EXTENSION = '.bin';

function listNames(directory) {
  return existsSync(directory) ? readdir(directory) : [];
}

/** Creates the stand-in `MediaRepository`, which keeps files under `getRootDirectory()`. */
export function createDirectoryMediaRepository(getRootDirectory) {
  const getPath = (uid, id, extension) => join(getRootDirectory(), uid, `${id}${extension}`);
  const readManifest = async (path) => JSON.parse(await readFile(path, 'utf8'));

  return {
    async write(uid, manifest, bytes) {
      await mkdir(join(getRootDirectory(), uid), { recursive: true });
      await writeFile(getPath(uid, manifest.id, CONTENT_EXTENSION), bytes);
      const temporaryPath = getPath(uid, manifest.id, '.tmp');
      await writeFile(temporaryPath, JSON.stringify(manifest));
      await rename(temporaryPath, getPath(uid, manifest.id, MANIFEST_EXTENSION));
    },

    async read(uid, id) {
      const manifestPath = getPath(uid, id, MANIFEST_EXTENSION);
      if (!existsSync(manifestPath)) return null;
      return { ...(await readManifest(manifestPath)), bytes: await readFile(getPath(uid, id, CONTENT_EXTENSION)) };
    },

    async list(uid) {
      const names = (await listNames(join(getRootDirectory(), uid))).filter((name) =>
        name.endsWith(MANIFEST_EXTENSION),
      );
      return Promise.all(names.map((name) => readManifest(join(getRootDirectory(), uid, name))));
    },

    async remove(uid, id) {
      await rm(getPath(uid, id, MANIFEST_EXTENSION), { force: true });
      await rm(getPath(uid, id, CONTENT_EXTENSION), { force: true });
    },

    removeAll: (uid) => rm(join(getRootDirectory(), uid), { recursive: true, force: true }),

    async removeOrphans(cutoffTime) {
      const names = existsSync(getRootDirectory()) ? await readdir(getRootDirectory(), { recursive: true }) : [];
      const paths = names
        .filter((name) => name.endsWith(CONTENT_EXTENSION))
        .map((name) => join(getRootDirectory(), name));
      for (const path of paths) {
        const hasManifest = existsSync(path.replace(CONTENT_EXTENSION, MANIFEST_EXTENSION));
        if (!hasManifest && (await stat(path)).mtimeMs < cutoffTime) await rm(path);
      }
    },
  };
}
