import { randomUUID } from 'node:crypto';
import { createDevDependencies } from '../../dev/functions/dependencies';
import { createFirestoreMediaRepository } from '../../functions/media/firestoreRepository';
import { createPdfBytes } from '../support/mediaFiles';

const { firestore, mediaRepository: directoryRepository } = createDevDependencies();
const firestoreRepository = createFirestoreMediaRepository({ firestore, getTime: Date.now });

function createManifest(bytes) {
  return { id: randomUUID(), kind: 'report', mime: 'application/pdf', size: bytes.length, projectId: null };
}

describe.each([
  ['Firestore', firestoreRepository],
  ['local directory', directoryRepository],
])('the %s MediaRepository', (_name, repository) => {
  async function writeFile({ uid = randomUUID(), size } = {}) {
    const bytes = createPdfBytes(size);
    const manifest = createManifest(bytes);
    await repository.write(uid, manifest, bytes);
    return { uid, id: manifest.id, manifest, bytes };
  }

  test.each([64, 900 * 1024, 20 * 1024 * 1024])('returns the %i bytes that were written', async (size) => {
    const { uid, id, bytes } = await writeFile({ size });
    expect((await repository.read(uid, id)).bytes.equals(bytes)).toBe(true);
  });

  test('lists the manifests of one account', async () => {
    const { uid, manifest } = await writeFile();
    await writeFile();
    expect(await repository.list(uid)).toEqual([manifest]);
  });

  test("returns null for another account's file", async () => {
    const { id } = await writeFile();
    expect(await repository.read(randomUUID(), id)).toBeNull();
  });

  test('removes one file and keeps the others', async () => {
    const { uid, id } = await writeFile();
    const { manifest } = await writeFile({ uid });
    await repository.remove(uid, id);
    expect(await repository.list(uid)).toEqual([manifest]);
  });

  test('accepts the removal of a missing file', async () => {
    await expect(repository.remove(randomUUID(), randomUUID())).resolves.toBeUndefined();
  });

  test('removes every file of an account', async () => {
    const { uid, id } = await writeFile();
    await repository.removeAll(uid);
    expect(await repository.read(uid, id)).toBeNull();
  });

  test('keeps a complete file when it removes orphans', async () => {
    const { uid, id } = await writeFile();
    await repository.removeOrphans(Date.now() - 60000);
    expect(await repository.read(uid, id)).not.toBeNull();
  });
});

describe('an interrupted Firestore write', () => {
  const START_TIME = 1000;

  async function interruptWrite() {
    const uid = randomUUID();
    const bytes = createPdfBytes();
    // Firestore refuses the undefined value, so the write stops after the chunks.
    const manifest = { ...createManifest(bytes), kind: undefined };
    const repository = createFirestoreMediaRepository({ firestore, getTime: () => START_TIME });
    await expect(repository.write(uid, manifest, bytes)).rejects.toThrow('undefined');
    const countChunks = async () => (await firestore.collection(`users/${uid}/media/${manifest.id}/chunks`).get()).size;
    return { uid, id: manifest.id, countChunks };
  }

  test('leaves no readable file', async () => {
    const { uid, id } = await interruptWrite();
    expect(await firestoreRepository.read(uid, id)).toBeNull();
  });

  test('keeps its chunks until the cutoff time', async () => {
    const { countChunks } = await interruptWrite();
    await firestoreRepository.removeOrphans(START_TIME);
    expect(await countChunks()).toBe(1);
  });

  test('loses its chunks after the cutoff time', async () => {
    const { countChunks } = await interruptWrite();
    await firestoreRepository.removeOrphans(START_TIME + 1);
    expect(await countChunks()).toBe(0);
  });
});
