import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRefusal } from '../../functions/common/callable.js';

const MANIFEST_EXTENSION = '.json';
const CONTENT_EXTENSION = '.bin';
const FAULT_DELAY_MS = 60000;

function listNames(directory) {
  return existsSync(directory) ? readdir(directory) : [];
}

/**
 * Creates the stand-in `MediaRepository`, which keeps files under `getRootDirectory()`. While a file named `fault` there
 * holds `refuse` or `timeout`, every write, read and removal fails in that way.
 */
export function createDirectoryMediaRepository(getRootDirectory) {
  const getPath = (uid, id, extension) => join(getRootDirectory(), uid, `${id}${extension}`);
  const readManifest = async (path) => JSON.parse(await readFile(path, 'utf8'));

  async function applyFault() {
    const faultPath = join(getRootDirectory(), 'fault');
    if (!existsSync(faultPath)) return;
    const isTimeout = (await readFile(faultPath, 'utf8')).trim() === 'timeout';
    if (isTimeout) await sleep(FAULT_DELAY_MS);
    throw createRefusal('unavailable', isTimeout ? 'timeout' : 'refused', 'The media stand-in is set to fail.');
  }

  return {
    async write(uid, manifest, bytes) {
      await applyFault();
      await mkdir(join(getRootDirectory(), uid), { recursive: true });
      await writeFile(getPath(uid, manifest.id, CONTENT_EXTENSION), bytes);
      const temporaryPath = getPath(uid, manifest.id, '.tmp');
      await writeFile(temporaryPath, JSON.stringify(manifest));
      await rename(temporaryPath, getPath(uid, manifest.id, MANIFEST_EXTENSION));
    },

    async read(uid, id) {
      await applyFault();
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
      await applyFault();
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
