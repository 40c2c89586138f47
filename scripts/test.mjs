// Runs Jest against new emulators on free ports. Usage: npm test -- [options of Jest]
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runWithBackend } from '../dev/server/runWithBackend.mjs';

const stateDirectory = mkdtempSync(path.join(tmpdir(), 'saoek-test-'));
const inboxPath = path.join(stateDirectory, 'inbox.jsonl');
const logPath = path.join(stateDirectory, 'emulators.log');
const jestCli = createRequire(import.meta.url).resolve('jest/bin/jest');

console.log('Starting the Firebase emulators...');
process.exitCode = await runWithBackend({
  stateDirectory,
  useFreePorts: true,
  variables: { SAOEK_INBOX_PATH: inboxPath, SAOEK_REAL_AI: 'false' },
  onOutput: (line) => appendFileSync(logPath, `${line}\n`),
  onMail: (mail) => appendFileSync(inboxPath, `${JSON.stringify(mail)}\n`),
  prepareProgram: () => [jestCli, ...process.argv.slice(2)],
});

if (process.exitCode === 0) {
  rmSync(stateDirectory, { recursive: true });
} else {
  console.log(`The output of the emulators is in ${logPath}`);
}
