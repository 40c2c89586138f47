import { openDatabase } from '../../services/database/openDatabase';
import { seedProjects } from '../seedProjects';
import { createAccountStandIns } from '../standIns/accountStandIns';

/**
 * Returns `services` in the language of a screenshot scene, with an in-memory database that holds its projects. `user`
 * and `isOnline` are the options of `createAccountStandIns`.
 */
export function createSceneServices(services, { language, projects = [], user, isOnline }) {
  async function openSeededSqlite() {
    const sqlite = await services.openSqlite(':memory:');
    await seedProjects(await openDatabase({ ...services, openSqlite: () => sqlite }), projects);
    return sqlite;
  }
  return {
    ...services,
    ...createAccountStandIns({ user, isOnline }),
    deviceLanguage: language,
    openSqlite: openSeededSqlite,
    deleteSqlite: async () => {},
  };
}
