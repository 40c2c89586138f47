// Production entry point. Secrets are absent while the CLI loads this file to deploy it, so settings are read on use.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createOpenAiProvider } from './ai/openAiProvider.js';
import { readAiSettings, readConfiguration, SECRET_NAMES } from './configuration.js';
import { createFunctions } from './createFunctions.js';
import { createMailer } from './mailer.js';
import { createFirestoreMediaRepository } from './media/firestoreRepository.js';

const IMPLICIT_TLS_PORT = 465;

function getConfiguration() {
  return readConfiguration(process.env);
}

function getSmtpSettings() {
  const { SMTP_HOST, SMTP_PORT, SMTP_USER, SMTP_PASSWORD, MAIL_FROM } = getConfiguration();
  return {
    from: MAIL_FROM,
    host: SMTP_HOST,
    port: SMTP_PORT,
    secure: SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: true,
    auth: { user: SMTP_USER, pass: SMTP_PASSWORD },
  };
}

setGlobalOptions({ region: 'asia-southeast1', secrets: SECRET_NAMES, maxInstances: 20 });
onInit(getConfiguration);

const app = initializeApp();

// The CLI names the functions of an exported object `<export>-<key>`, such as `api-requestCode`.
export const api = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  getTime: Date.now,
  getCodeSecret: () => getConfiguration().SIGN_IN_CODE_SECRET,
  getPrices: () => getConfiguration().PLAN_PRICES,
  aiProvider: createOpenAiProvider(() => readAiSettings(process.env)),
  mailer: createMailer(getSmtpSettings),
  mediaRepository: createFirestoreMediaRepository({ firestore: getFirestore(app), getTime: Date.now }),
});
