// Entry point of the Functions emulator.
import { createFunctions } from '../../functions/createFunctions.js';
import { createDevDependencies } from './dependencies.js';

export const api = createFunctions(createDevDependencies());
