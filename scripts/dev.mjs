// Starts the emulators, the inbox, the test logins and Expo. Usage: npm run dev -- [--lan | --real-ai] [options of `expo start`]
import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../dev/server/emulators.mjs';
import { runWithBackend } from '../dev/server/runWithBackend.mjs';
import { seedTestLogins, TEST_LOGINS, TEST_PASSWORD } from '../dev/server/testLogins.mjs';
import { readAiSettings } from '../functions/configuration.js';

const isRealAi = process.argv.includes('--real-ai');
const expoArguments = process.argv.slice(2).filter((argument) => argument !== '--real-ai');
const isLan = expoArguments.includes('--lan');

if (isRealAi && isLan)
  throw new Error('--real-ai cannot be used with --lan: anyone on the network could spend the key.');
if (isRealAi) readAiSettings(process.env);

async function prepareExpo() {
  await seedTestLogins();
  console.log(`\nTest logins, with the password ${TEST_PASSWORD}:`);
  for (const { email } of TEST_LOGINS) console.log(`  ${email}`);
  console.log('Any other address works too. Its sign-in code is printed here.\n');
  if (isLan) console.log('The emulators accept anyone on this network. Use --lan only on a network that you trust.\n');

  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return [expoCli, 'start', 'dev', ...(isLan ? [] : ['--localhost']), ...expoArguments];
}

process.exitCode = await runWithBackend({
  stateDirectory: path.join(ROOT_DIRECTORY, 'dev', '.data'),
  persist: true,
  host: isLan ? '0.0.0.0' : '127.0.0.1',
  variables: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SAOEK_REAL_AI: String(isRealAi) },
  onOutput: (line) => console.log(line),
  onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
  prepareProgram: prepareExpo,
});
