import { tapTestId, tapText } from './actions.mjs';

/** Returns a function that defines a scene which opens one project of `tool`. `projectNames` is keyed by language. */
export function createSceneFactory(tool, projectNames) {
  return (name, inputs, run) => ({
    name,
    setup: (language) => ({ projects: [{ tool, name: projectNames[language], inputs }] }),
    async run(context) {
      await tapText(context.page, projectNames[context.language]);
      await context.capture('inputs');
      await run(context);
    },
  });
}

export async function captureResults({ page, capture }) {
  await tapTestId(page, 'run');
  await page.getByTestId('verdict').waitFor();
  await capture('results');
  await tapTestId(page, 'tab-diagrams');
  await capture('diagrams');
}
