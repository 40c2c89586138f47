import { closeSheet, readText, tapTestId, tapText } from '../actions.mjs';

const NAMES = {
  en: [
    'Canopy',
    'Market hall roof, second phase, with the long name that the client gave it',
    'Workshop 24 m',
    'Warehouse roof',
  ],
  th: ['กันสาดหน้าร้าน', 'หลังคาตลาดสดเทศบาลตำบลป่าสัก ระยะที่สอง ฝั่งทิศตะวันออกเฉียงเหนือ', 'โรงซ่อม 24 ม.', 'หลังคาโกดัง 12 ม.'],
};
const PROJECTS = [{}, { status: 'stale' }, { status: 'calculated', inputs: { span: 16 } }, { status: 'calculated' }];

export const scenes = [
  {
    name: 'projects-empty',
    setup: {},
    async run({ page, capture, language }) {
      await page.getByTestId('tool-truss').waitFor();
      await capture('home');
      await tapTestId(page, 'navigation-Projects');
      await capture('list');
      await tapText(page, readText(language, 'projects:createFirst'));
      await capture('tool');
      await tapText(page, readText(language, 'common:tool.truss.name'));
      await capture('name');
    },
  },
  {
    name: 'projects',
    setup: (language) => ({
      projects: PROJECTS.map((project, index) => ({ tool: 'truss', name: NAMES[language][index], ...project })),
    }),
    async run({ page, capture, language }) {
      await page.getByText(NAMES[language][3]).waitFor();
      await capture('home');
      await tapTestId(page, 'tool-truss');
      await capture('list');
      await page.getByText(NAMES[language][3]).last().click({ delay: 900 });
      await capture('actions');
      await tapText(page, readText(language, 'common:delete'));
      await capture('delete');
      await closeSheet(page, language);
    },
  },
];
