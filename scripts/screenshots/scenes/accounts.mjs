import { closeSheet, readText, scrollBy, tapTestId, tapText } from '../actions.mjs';

function createSteps(page, language) {
  const getText = (key) => readText(language, key);
  return {
    tap: (key) => tapText(page, getText(key)),
    fill: (key, text) => page.getByLabel(getText(key), { exact: true }).fill(text),
    tapButton: (key) =>
      page
        .getByRole('button', { name: getText(key), exact: true })
        .last()
        .click(),
  };
}

const NAMES = { en: 'Warehouse roof', th: 'หลังคาโกดัง 12 ม.' };

export const scenes = [
  {
    name: 'sign-in',
    setup: { user: null },
    async run({ page, capture, language }) {
      const { tap, fill, tapButton } = createSteps(page, language);
      await page.getByText(readText(language, 'auth:welcome.title')).waitFor();
      await capture('1-welcome');
      await tap('auth:welcome.accept');
      await capture('2-email');
      await tap('auth:signIn.code.switch');
      await fill('auth:email', 'site.office.phase2@saoek.test');
      await fill('auth:password', 'not my password');
      await tapButton('auth:signIn.password.submit');
      await capture('3-password-wrong');
      await tap('auth:signIn.forgotPassword');
      await fill('auth:code.label', '482915');
      await capture('4-code-wrong');
      await fill('auth:code.label', '123456');
      await capture('5-set-password');
    },
  },
  {
    name: 'sign-in-offline',
    setup: { user: null, isOnline: false },
    async run({ page, capture, language }) {
      const { tap, fill } = createSteps(page, language);
      await tap('auth:welcome.accept');
      await fill('auth:email', 'owner@saoek.test');
      await tap('auth:signIn.code.submit');
      await capture('retry');
    },
  },
  {
    name: 'sync-offline',
    setup: (language) => ({
      isOnline: false,
      projects: [
        { tool: 'truss', name: NAMES[language], status: 'stale', conflictOf: 'original' },
        { tool: 'truss', name: NAMES[language], status: 'calculated' },
      ],
    }),
    async run({ page, capture, language }) {
      await createSteps(page, language).tapButton('sync:offline.title');
      await capture('1-status');
      await closeSheet(page, language);
      await tapTestId(page, 'navigation-Projects');
      await capture('2-projects');
      await page.getByText(NAMES[language]).last().click({ delay: 900 });
      await capture('3-conflict');
    },
  },
  {
    name: 'settings',
    setup: {},
    async run({ page, capture, language }) {
      const { tap } = createSteps(page, language);
      await tapTestId(page, 'navigation-Settings');
      await capture('1-list');
      await tap('settings:name.add');
      await capture('2-name');
      await closeSheet(page, language);
      await scrollBy(page, 600);
      await tap('settings:signOut.action');
      await capture('3-sign-out');
      await closeSheet(page, language);
      await tap('settings:deletion.action');
      await capture('4-delete');
      await page.getByRole('textbox', { name: 'DELETE' }).fill('DELETE');
      await capture('5-delete-typed');
      await tap('settings:deletion.confirm');
      await capture('6-deleted');
    },
  },
];
