import { answerChat } from './answerChat.js';

const TASK_HANDLERS = { chat: answerChat };

/** Creates a deterministic AI provider that calls no model. */
export function createStandInProvider() {
  return {
    async generateObject(request) {
      return { output: request.schema.parse(TASK_HANDLERS[request.task](request)), tokenCount: 0 };
    },
  };
}
