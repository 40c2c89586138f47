import { join } from 'node:path';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createMailer } from '../../functions/mailer.js';
import { createStandInProvider } from './ai/standInProvider.js';
import { createDirectoryMediaRepository } from './directoryMediaRepository.js';
import { DEV_PRICES } from './prices.js';

function getInboxSettings() {
  return { from: 'SaoEk <no-reply@saoek.test>', host: '127.0.0.1', port: Number(process.env.SAOEK_INBOX_PORT) };
}

/** Returns the dependencies of `createFunctions` for the emulators, with a stand-in for each hosted service. */
export function createDevDependencies() {
  const app = getApps()[0] ?? initializeApp({ projectId: process.env.GCLOUD_PROJECT });
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    getTime: Date.now,
    getCodeSecret: () => 'development-sign-in-code-secret',
    getPrices: () => DEV_PRICES,
    aiProvider: createStandInProvider(),
    mailer: createMailer(getInboxSettings),
    mediaRepository: createDirectoryMediaRepository(() => join(process.env.SAOEK_STATE_DIRECTORY, 'media')),
  };
}
