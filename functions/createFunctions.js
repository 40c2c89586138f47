import { createAccountFunctions } from './account/accountFunctions.js';
import { createChatFunctions } from './chat/chatFunctions.js';
import { createDrawingFunctions } from './drawing/drawingFunctions.js';
import { createHouseFunctions } from './house/houseFunctions.js';
import { createMediaFunctions } from './media/mediaFunctions.js';
import { createPlanFunctions } from './plans/planFunctions.js';
import { createSignInFunctions } from './signIn/signInFunctions.js';

/** Returns every Cloud Function by name. docs/server.md lists the `dependencies`. */
export function createFunctions(dependencies) {
  return {
    ...createSignInFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createMediaFunctions(dependencies),
    ...createPlanFunctions(dependencies),
    ...createChatFunctions(dependencies),
    ...createHouseFunctions(dependencies),
    ...createDrawingFunctions(dependencies),
  };
}
