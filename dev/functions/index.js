// Entry point of the Functions emulator.
import { createOpenAiProvider } from '../../functions/ai/openAiProvider.js';
import { readAiSettings } from '../../functions/configuration.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { createDevDependencies } from './dependencies.js';
import { createDevCallables, getFaultDocument } from './devCallables.js';
import { injectFaults, SERVER_STAND_INS } from './faults.js';

const dependencies = createDevDependencies();

if (process.env.SAOEK_REAL_AI === 'true') {
  dependencies.aiProvider = createOpenAiProvider(() => readAiSettings(process.env));
}
for (const name of SERVER_STAND_INS) {
  const getFault = async () => (await getFaultDocument(dependencies.firestore).get()).get(name);
  dependencies[name] = injectFaults(dependencies[name], getFault);
}

export const api = { ...createFunctions(dependencies), ...createDevCallables(dependencies) };
