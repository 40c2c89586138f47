import { tapTestId, tapText } from './actions.mjs';

/** Defines a scene that seeds `project` and opens it before `run`. `projectNames` is keyed by language. */
export function defineProjectScene(name, projectNames, project, run) {
  return {
    name,
    setup: (language) => ({ projects: [{ name: projectNames[language], ...project }] }),
    async run(context) {
      await tapText(context.page, projectNames[context.language]);
      await run(context);
    },
  };
}

/** Returns a function that defines a scene which opens one project of `tool` and captures its inputs. */
export function createSceneFactory(tool, projectNames) {
  return (name, inputs, run) =>
    defineProjectScene(name, projectNames, { tool, inputs }, async (context) => {
      await context.capture('inputs');
      await run(context);
    });
}

export async function captureResults({ page, capture }) {
  await tapTestId(page, 'run');
  await page.getByTestId('verdict').waitFor();
  await capture('results');
  await tapTestId(page, 'tab-diagrams');
  await capture('diagrams');
}
