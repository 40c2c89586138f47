import { answerChat } from './answerChat.js';
import { draftBoq } from './draftBoq.js';
import { drawHouse } from './drawHouse.js';

const TASK_HANDLERS = { chat: answerChat, boqDraft: draftBoq };

/** Creates a deterministic AI provider that calls no model. */
export function createStandInProvider() {
  return {
    async generateObject(request) {
      return { output: request.schema.parse(TASK_HANDLERS[request.task](request)), tokenCount: 0 };
    },
    generateImage: async ({ prompt }) => ({ bytes: drawHouse(prompt) }),
  };
}
