import { openDatabase } from '../../services/database/openDatabase';
import { injectFaults } from '../functions/faults';
import { seedProjects } from '../seedProjects';
import { createAccountStandIns } from '../standIns/accountStandIns';

const DEFAULT_PLAN = { tier: 'trial', usedUnits: 36, hasAiConsent: true };

/**
 * Returns `services` in the language of a screenshot scene, with an in-memory database that holds its projects. `user`,
 * `isOnline`, `plan` and `renderingImages` are the options of `createAccountStandIns`.
 * `faults` maps a callable to `fail` or `delay`.
 */
export function createSceneServices(
  services,
  { language, projects = [], user, isOnline, plan = DEFAULT_PLAN, renderingImages, faults = {} },
) {
  async function openSeededSqlite() {
    const sqlite = await services.openSqlite(':memory:');
    await seedProjects(await openDatabase({ ...services, openSqlite: () => sqlite }), projects);
    return sqlite;
  }
  const standIns = createAccountStandIns({ user, isOnline, plan, renderingImages });
  const { call } = standIns.functions;
  standIns.functions.call = (name, data) => injectFaults({ call }, () => faults[name]).call(name, data);
  return {
    ...services,
    ...standIns,
    deviceLanguage: language,
    openSqlite: openSeededSqlite,
    deleteSqlite: async () => {},
  };
}
