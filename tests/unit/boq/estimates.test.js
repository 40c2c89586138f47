import { randomUUID } from 'node:crypto';
import { CALCULATOR_TOOLS } from '@saoek/engine';
import { createPriceList } from '@saoek/engine/boq/priceList.js';
import { seedProjects } from '../../../dev/seedProjects';
import { createMemorySqlite } from '../../../dev/standIns/memorySqlite';
import { loadBoqChapter } from '../../../features/boq/services/boqChapter';
import { describeLine, formatBahtInWords } from '../../../features/boq/services/boqText';
import { createEstimateFromDrafts } from '../../../features/boq/services/createEstimate';
import { listItems, saveItem } from '../../../features/boq/services/itemRepository';
import { addSources, loadSources, refreshSources } from '../../../features/boq/services/sourceRepository';
import { createLinkedFoundation } from '../../../features/foundation/services/loadLink';
import {
  deleteProject,
  duplicateProject,
  saveProjectInputs,
} from '../../../features/projects/services/projectRepository';
import { openDatabase } from '../../../services/database/openDatabase';
import { createI18n } from '../../../services/i18n';

const i18n = createI18n('en');
const t = i18n.getFixedT('en', 'boq');

let database;

beforeEach(async () => {
  database = await openDatabase({ ...createMemorySqlite(), createId: randomUUID }, 'test.db');
});

async function createEstimateOf(tool) {
  const [projectId, sourceId] = await seedProjects(database, [
    { tool: 'boq', name: 'Estimate' },
    { tool, name: 'Source', status: 'calculated' },
  ]);
  await addSources(database, t, projectId, await loadSources(database, [sourceId]));
  return { projectId, sourceId };
}

async function editInputs(projectId, changes) {
  const project = await database.projects.get(projectId);
  await saveProjectInputs(database, project, { ...JSON.parse(project.inputs), ...changes });
}

async function isOutdated(projectId) {
  return (await loadBoqChapter({ database, project: await database.projects.get(projectId) })).isStale;
}

describe('sources', () => {
  test.each(CALCULATOR_TOOLS)('at least 70 percent of the items of the default %s are fully priced', async (tool) => {
    const items = await listItems(database, (await createEstimateOf(tool)).projectId);
    const pricedItems = items.filter((item) => item.materialRate !== null && item.labourRate !== null);
    expect(pricedItems.length / items.length).toBeGreaterThanOrEqual(0.7);
  });

  test('a refresh does not bring back an item that the user deleted', async () => {
    const { projectId, sourceId } = await createEstimateOf('truss');
    const [deletedItem, ...otherItems] = await listItems(database, projectId);
    await database.boqItems.remove(deletedItem.id);
    await editInputs(sourceId, { buildingLength: 60 });
    await refreshSources(database, t, projectId, await loadSources(database, [sourceId]));
    expect((await listItems(database, projectId)).map(({ id }) => id)).toEqual(otherItems.map(({ id }) => id));
  });

  test('a refresh carries a changed structure down to its footings', async () => {
    const { projectId, sourceId } = await createEstimateOf('peb');
    const foundationId = await createLinkedFoundation(database, await database.projects.get(sourceId), ' footings');
    await editInputs(sourceId, { buildingLength: 96 });
    await database.projects.update(foundationId, { status: 'stale' });
    await refreshSources(database, t, projectId, await loadSources(database, [sourceId, foundationId]));

    // 96 m in bays of 6 m is 17 frames of two columns.
    expect(JSON.parse((await database.projects.get(foundationId)).inputs).footings).toHaveLength(34);
    expect(await isOutdated(projectId)).toBe(false);
  });

  test('a source with a half-typed input cannot be refreshed', async () => {
    const { sourceId } = await createEstimateOf('truss');
    await editInputs(sourceId, { span: { invalidText: '1,' } });
    expect(await loadSources(database, [sourceId])).toMatchObject([{ problem: 'invalidInputs' }]);
  });

  test('the items of a deleted source stay and are not out of date', async () => {
    const { projectId, sourceId } = await createEstimateOf('truss');
    await deleteProject(database, sourceId);
    expect(await listItems(database, projectId)).not.toEqual([]);
    expect(await isOutdated(projectId)).toBe(false);
  });
});

describe('projects', () => {
  const estimate = { tool: 'boq', name: 'Estimate', items: [{ description: 'First' }, { description: 'Second' }] };

  test('a duplicate has copies of the items', async () => {
    const [projectId] = await seedProjects(database, [estimate]);
    const copyId = await duplicateProject(database, projectId, ' (copy)');
    expect(await listItems(database, copyId)).toMatchObject(estimate.items);
    expect(await database.boqItems.list()).toHaveLength(4);
  });

  test('a duplicate leaves out the unresolved conflict of an item', async () => {
    const [projectId] = await seedProjects(database, [estimate]);
    const [item] = await listItems(database, projectId);
    await database.boqItems.create({ ...item, conflictOf: item.id });
    const copyId = await duplicateProject(database, projectId, ' (copy)');
    expect(await listItems(database, copyId)).toMatchObject(estimate.items);
  });

  test('deleting a project deletes only its own items', async () => {
    const [deletedId, keptId] = await seedProjects(database, [estimate, estimate]);
    await deleteProject(database, deletedId);
    expect(await database.boqItems.list()).toMatchObject([{ projectId: keptId }, { projectId: keptId }]);
  });

  test('a batch with a failing write changes nothing', async () => {
    await seedProjects(database, [estimate]);
    const items = await database.boqItems.list();
    await expect(database.boqItems.writeBatch({ removedIds: [items[0].id, 'missing'] })).rejects.toThrow('missing');
    expect(await database.boqItems.list()).toEqual(items);
  });
});

test('saving an item keeps a change that arrived while its form was open', async () => {
  const [projectId] = await seedProjects(database, [{ tool: 'boq', name: 'Estimate', items: [{ rate: 100 }] }]);
  const [item] = await listItems(database, projectId);
  await database.boqItems.update(item.id, { rate: 300 });
  await saveItem(database, { projectId, item, values: { ...item, quantity: 5 }, priceList: createPriceList() });
  expect(await database.boqItems.get(item.id)).toMatchObject({ quantity: 5, rate: 300 });
});

describe('drafts', () => {
  async function createFromDraft(fields) {
    const drafts = [{ category: 'concrete', description: 'Item', unit: 'm', quantity: 2, ...fields }];
    const [item] = await listItems(database, await createEstimateFromDrafts(database, { name: 'Drawing', drafts }));
    return item;
  }

  test('become items that are marked for review and priced', async () => {
    expect(
      await createFromDraft({ description: 'Formwork', unit: 'sq.m', quantity: 1.005, note: 'Sheet S-01' }),
    ).toMatchObject({
      source: 'ai',
      needsReview: 1,
      unit: 'm²',
      quantity: 1.01,
      note: 'Sheet S-01',
      materialRate: 404,
      labourRate: 163,
    });
  });

  test.each([
    ['คอนกรีตฐานราก 240 ksc', 'ลบ.ม.', 'concrete280'],
    ['Concrete 240 ksc cube', 'm3', 'concrete240'],
    ['คอนกรีตหยาบ', 'คิว', 'leanConcrete'],
    ['Rebar DB 20 for concrete beams', 'tonne', 'rebarLarge'],
    ['แป C 100x50x20x3.2', 'กก.', 'lippedChannel'],
    ['เมทัลชีทบุฉนวน', 'ตร.ม.', 'insulatedSheet'],
    ['Concrete for footings', 'm³', null],
    ['Rebar DB12', 'm', null],
    ['Demolish metal sheet roof', 'm²', null],
    ['Timber roof truss', 'm²', null],
    ['Door D1', 'set', null],
  ])('%s in %s is priced as %s', async (description, unit, expectedId) => {
    expect((await createFromDraft({ description, unit })).priceId).toBe(expectedId);
  });

  test('an unknown category becomes other work', async () => {
    expect((await createFromDraft({ category: 'Landscape' })).category).toBe('other');
  });

  test('a negative quantity creates no project', async () => {
    await expect(createFromDraft({ quantity: -1 })).rejects.toThrow('outOfRange');
    expect(await database.projects.list()).toEqual([]);
  });
});

describe('text', () => {
  test.each([
    [0, 'ศูนย์บาทถ้วน'],
    [0.67, 'หกสิบเจ็ดสตางค์'],
    [11.11, 'สิบเอ็ดบาทสิบเอ็ดสตางค์'],
    [121.5, 'หนึ่งร้อยยี่สิบเอ็ดบาทห้าสิบสตางค์'],
    [4556300.29, 'สี่ล้านห้าแสนห้าหมื่นหกพันสามร้อยบาทยี่สิบเก้าสตางค์'],
  ])('%d baht in words is %s', (amount, expectedText) => {
    expect(formatBahtInWords(amount)).toBe(expectedText);
  });

  test('the words have the right satang for every amount', () => {
    for (const baht of [1, 8, 1024, 2942, 16777216]) {
      for (let satang = 1; satang < 100; satang += 1) {
        expect(formatBahtInWords((baht * 100 + satang) / 100)).toBe(
          formatBahtInWords(baht).replace('ถ้วน', formatBahtInWords(satang).replace('บาทถ้วน', 'สตางค์')),
        );
      }
    }
  });

  test('every price has a name', () => {
    const names = [...createPriceList().values()].map((price) => describeLine(t, price));
    expect(names.filter((name) => /line\.|pileType|{{/.test(name))).toEqual([]);
  });
});
