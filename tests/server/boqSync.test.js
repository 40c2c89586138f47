import { randomUUID } from 'node:crypto';
import { calculateBill, DEFAULT_MARKUP } from '@saoek/engine/boq/bill.js';
import { setLogLevel } from 'firebase/firestore/lite';
import { createEmulatorServices } from '../../dev/emulatorServices';
import { seedProjects } from '../../dev/seedProjects';
import { listItems } from '../../features/boq/services/itemRepository';
import { loadPriceList, savePrice } from '../../features/boq/services/priceRepository';
import { addSources, loadSources } from '../../features/boq/services/sourceRepository';
import { COLLECTIONS } from '../../services/database/collections';
import { createI18n } from '../../services/i18n';
import { createAccount, emulatorSettings } from '../support/emulators';
import { createDevice } from '../support/syncDevices';

setLogLevel('silent');

let first;
let second;

beforeEach(async () => {
  const account = await createAccount();
  const services = createEmulatorServices(emulatorSettings, { appName: randomUUID() });
  await services.auth.signInWithPassword(account);
  const cloud = services.connectCloud(account.uid);
  first = await createDevice(cloud, account.email);
  second = await createDevice(cloud, account.email);
});

async function syncInOrder(...devices) {
  for (const device of devices) await device.sync({ collections: COLLECTIONS });
}

test('calculated items reach a second phone unchanged', async () => {
  const [projectId, sourceId] = await seedProjects(first.database, [
    { tool: 'boq', name: 'Estimate' },
    { tool: 'foundation', name: 'Footings', status: 'calculated' },
  ]);
  const t = createI18n('th').getFixedT('th', 'boq');
  await addSources(first.database, t, projectId, await loadSources(first.database, [sourceId]));
  await syncInOrder(first, second);

  const items = await listItems(second.database, projectId);
  expect(items).not.toEqual([]);
  expect(items).toEqual(await listItems(first.database, projectId));
});

test('an edited price reaches a second phone', async () => {
  await savePrice(first.database, 'paint', { materialRate: 45.5, labourRate: null });
  await syncInOrder(first, second);
  expect((await loadPriceList(second.database)).get('paint')).toMatchObject({ materialRate: 45.5, labourRate: null });
});

test('an item that two phones edited offline counts once and keeps the other version', async () => {
  const [projectId] = await seedProjects(first.database, [{ tool: 'boq', name: 'Estimate', items: [{ rate: 100 }] }]);
  await syncInOrder(first, second);
  const [{ id }] = await listItems(first.database, projectId);
  await first.database.boqItems.update(id, { rate: 200 });
  await second.database.boqItems.update(id, { rate: 300 });
  await syncInOrder(second, first, first, second);

  const bill = calculateBill(await listItems(second.database, projectId), DEFAULT_MARKUP);
  expect(bill).toMatchObject({ subtotal: 300, conflicts: [{ amount: 200 }] });
});
