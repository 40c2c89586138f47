import { createContext, use } from 'react';

export const EditorContext = createContext(null);

/**
 * Returns the state of the open calculator: `project`, `tool`, `definition`, `slots`, `result` (or null), `isFresh`,
 * `getExplanation()`, `run(inputs?)`, `isRunning` and `selectTab(id)`. The draft inputs are in the Formik context.
 */
export function useEditor() {
  return use(EditorContext);
}
