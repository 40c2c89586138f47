import { STANDARD_TABS } from '../calculation/components/standardTabs';
import { GridField } from './components/GridField';
import { LinkBanner } from './components/LinkBanner';
import { PlanTab } from './components/PlanTab';
import { ScheduleTab } from './components/ScheduleTab';
import { refreshLinkedLoads } from './services/loadLink';
import { SITE_GROUPS } from './services/siteFields';

export const foundationDefinition = {
  tabs: [
    { id: 'inputs', Component: PlanTab },
    STANDARD_TABS.results,
    { id: 'schedule', Component: ScheduleTab },
    STANDARD_TABS.quantities,
  ],
  diagramHeight: 240,
  ResultSummary: LinkBanner,
  prepareRun: refreshLinkedLoads,
  formGroups: [
    {
      id: 'grid',
      icon: 'grid-outline',
      getSummary: (t, { spacingsX, spacingsY }) =>
        t('gridSummary', { countX: spacingsX.length + 1, countY: spacingsY.length + 1 }),
      fields: ['spacingsX', 'spacingsY'].map((name) => ({ name, Component: GridField, unit: 'm', isWide: true })),
    },
    ...SITE_GROUPS,
  ],
};
