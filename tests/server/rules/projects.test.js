import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, collectionGroup, getDocs, Timestamp } from 'firebase/firestore';
import { createSyncedDocument, setUpRules, testAccess } from '../../support/rules';

const rules = setUpRules();
const getPath = (uid) => `users/${uid}/projects/p1`;
const writeProject = (data) => rules.writeAsOwner(getPath(rules.uid), data);

const project = createSyncedDocument('p1', {
  tool: 'truss',
  name: 'Warehouse',
  site: '',
  owner: '',
  inputs: '{}',
  result: null,
  status: 'draft',
  maxRatio: null,
  engineVersion: null,
  conflictOf: null,
  createdAt: 1000,
});
const tombstone = createSyncedDocument('p1', { deleted: true, updatedAt: 2000 });

testAccess(rules, { getPath, data: project, ownerAccess: 'write' });

test('the owner can list their projects', async () => {
  await assertSucceeds(getDocs(collection(rules.connectOwner(), `users/${rules.uid}/projects`)));
});

test('no client can query the projects of all users', async () => {
  await assertFails(getDocs(collectionGroup(rules.connectOwner(), 'projects')));
});

test.each([
  ['a name of 80 Thai characters', { name: 'ก'.repeat(80) }],
  ['a result of 800,000 bytes', { result: 'x'.repeat(800000), status: 'calculated', maxRatio: 0.8, engineVersion: 1 }],
  ['a conflict mark', { conflictOf: 'p0' }],
])('accepts %s', async (_name, fields) => {
  await assertSucceeds(writeProject({ ...project, ...fields }));
});

test.each([
  ['an empty name', { name: '' }],
  ['a name of 81 characters', { name: 'x'.repeat(81) }],
  ['a site of 201 characters', { site: 'x'.repeat(201) }],
  ['an unknown tool', { tool: 'bridge' }],
  ['an unknown status', { status: 'certified' }],
  ['inputs that are not a string', { inputs: { span: 12 } }],
  ['inputs over 200,000 bytes', { inputs: 'ก'.repeat(66667) }],
  ['a result over 800,000 bytes', { result: 'x'.repeat(800001) }],
  ['a maxRatio that is not a number', { maxRatio: '0.8' }],
  ['a fractional updatedAt', { updatedAt: 1000.5 }],
  ['an id other than that of the document', { id: 'p2' }],
  ['a serverUpdatedAt chosen by the client', { serverUpdatedAt: Timestamp.fromMillis(0) }],
  ['an unknown field', { tier: 'engineer' }],
  ['a tombstone that keeps its columns', { deleted: true }],
])('refuses %s', async (_name, fields) => {
  await assertFails(writeProject({ ...project, ...fields }));
});

test('refuses a project without its columns', async () => {
  await assertFails(writeProject(createSyncedDocument('p1', {})));
});

test('accepts a tombstone over an older project', async () => {
  await writeProject(project);
  await assertSucceeds(writeProject(tombstone));
});

test('refuses a stale copy over a tombstone', async () => {
  await writeProject(tombstone);
  await assertFails(writeProject(project));
});

test('refuses an update that does not raise updatedAt', async () => {
  await writeProject(project);
  await assertFails(writeProject({ ...project, name: 'Barn' }));
});
