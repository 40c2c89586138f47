import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY, startEmulators } from './emulators.mjs';
import { startInbox } from './inbox.mjs';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Starts the inbox and the emulators, runs one Node program against them, stops them, and returns the program's exit
 * code. `prepareProgram()` returns the arguments of `node`. The other options are those of `startEmulators`.
 */
export async function runWithBackend({ onMail, prepareProgram, variables, ...emulatorOptions }) {
  let program = null;
  let isInterrupted = false;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      isInterrupted = true;
      program?.kill(signal);
    });
  }

  const inbox = await startInbox(onMail);
  let emulators = null;
  try {
    emulators = await startEmulators({
      ...emulatorOptions,
      variables: { ...variables, SAOEK_INBOX_PORT: String(inbox.port) },
    });
    Object.assign(process.env, emulators.environment);
    const nodeArguments = await prepareProgram();
    if (isInterrupted) return 1;
    program = spawn(process.execPath, nodeArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
    const [exitCode] = await once(program, 'exit');
    return exitCode ?? 1;
  } finally {
    await emulators?.stop();
    await inbox.stop();
  }
}
