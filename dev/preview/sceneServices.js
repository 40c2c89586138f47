import { openDatabase } from '../../services/database/openDatabase';
import { seedProjects } from '../seedProjects';

/** Returns `services` in the language of a screenshot scene, with an in-memory database that holds its projects. */
export function createSceneServices(services, { language, projects = [] }) {
  async function openSeededSqlite() {
    const sqlite = await services.openSqlite(':memory:');
    await seedProjects(await openDatabase({ ...services, openSqlite: () => sqlite }), projects);
    return sqlite;
  }
  return { ...services, deviceLanguage: language, openSqlite: openSeededSqlite };
}
