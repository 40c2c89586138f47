// Access to the emulators that `npm test` starts. It uses only HTTP, so it works under every Jest preset.
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import axios from 'axios';
import { createFunctionsClient } from '../../services/functions';

export const emulatorSettings = {
  projectId: process.env.GCLOUD_PROJECT,
  authHost: process.env.FIREBASE_AUTH_EMULATOR_HOST,
  firestoreHost: process.env.FIRESTORE_EMULATOR_HOST,
  functionsUrl: process.env.SAOEK_FUNCTIONS_URL,
};

const { projectId, authHost, firestoreHost, functionsUrl } = emulatorSettings;
if (!functionsUrl) throw new Error('This test needs the emulators. Run it with `npm test -- <path>`.');

const AUTH_URL = `http://${authHost}/identitytoolkit.googleapis.com/v1`;
const DOCUMENTS_URL = `http://${firestoreHost}/v1/projects/${projectId}/databases/(default)/documents`;
const ADMIN_REQUEST = { headers: { Authorization: 'Bearer owner' } };

export function createEmail() {
  return `${randomUUID()}@saoek.test`;
}

/** Returns the ID token of a password sign-in, or rejects when the Auth emulator refuses it. */
export async function fetchIdToken({ email, password }) {
  const { data } = await axios.post(`${AUTH_URL}/accounts:signInWithPassword?key=test`, { email, password });
  return data.idToken;
}

/** Creates an account that no other test uses, and returns `{ uid, email, password, idToken }`. */
export async function createAccount({ emailVerified = true } = {}) {
  const credentials = { email: createEmail(), password: randomUUID() };
  const url = `${AUTH_URL}/projects/${projectId}/accounts`;
  const { data } = await axios.post(url, { ...credentials, emailVerified }, ADMIN_REQUEST);
  return { uid: data.localId, ...credentials, idToken: await fetchIdToken(credentials) };
}

/** Returns the app's functions client, connected to the Functions emulator as `account`. */
export function connectFunctions(account) {
  return createFunctionsClient({ baseUrl: functionsUrl, getIdToken: () => account.idToken });
}

function decodeValue(value) {
  const [[type, content]] = Object.entries(value);
  return type === 'integerValue' ? Number(content) : content;
}

function decodeDocument({ fields }) {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, decodeValue(value)]));
}

/** Returns the documents at `collectionPath`, bypassing the rules. Only scalar fields are decoded. */
export async function listServerDocuments(collectionPath) {
  const { data } = await axios.get(`${DOCUMENTS_URL}/${collectionPath}?pageSize=300`, ADMIN_REQUEST);
  return (data.documents ?? []).map(decodeDocument);
}

/** Returns the mails that the inbox has received for `email`, oldest first, each with its sign-in `code`. */
export function readMails(email) {
  const inboxPath = process.env.SAOEK_INBOX_PATH;
  const lines = existsSync(inboxPath) ? readFileSync(inboxPath, 'utf8').trim().split('\n') : [];
  return lines
    .filter((line) => line.includes(email))
    .map((line) => JSON.parse(line))
    .map((mail) => ({ ...mail, code: mail.text.match(/\d{6}/)?.[0] }));
}
