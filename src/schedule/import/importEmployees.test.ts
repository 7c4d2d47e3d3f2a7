import { createRoster } from '../../../test/support/rosterJson';
import { openImportingStore } from '../../../test/support/rosters';
import { createWork, MONDAY, TUESDAY } from '../../../test/support/seeds';
import { updateEmployeeRow } from '../edits/employeeRows';

const createTeamFile = (...employees) => createRoster([], { employees });
const renameEmployee = (id, name) => ({
  source: 'manual',
  scope: {},
  apply: (draft) => updateEmployeeRow(draft, id, { name }),
});
const TWO_SAMS = [
  { id: 'sam-1', name: 'Sam' },
  { id: 'sam-2', name: 'Sam' },
];

test.each([
  ['ana', 'ANA'],
  ['ipek', 'İPEK'],
  ['Tomás', 'Toma\u0301s'],
])('saved %s is the file’s %s', async (savedName, incomingName) => {
  const receiver = await openImportingStore({ employees: [savedName] });
  await receiver.merge(createTeamFile({ id: 'remote', name: incomingName }));
  expect(await receiver.readNames()).toEqual([savedName]);
});

test('a name that differs by an accent is another person', async () => {
  const receiver = await openImportingStore({ employees: ['Tomas'] });
  await receiver.merge(createTeamFile('Tomás'));
  expect(await receiver.readNames()).toEqual(['Tomas', 'Tomás']);
});

test('an id match comes before a name match, wherever it is in the file', async () => {
  const receiver = await openImportingStore({ employees: [{ id: 'shared', name: 'Ana' }] });
  const { people } = await receiver.compare(
    createTeamFile({ id: 'other', name: 'Ana' }, { id: 'shared', name: 'Ana B' }),
  );
  expect(people.addedEmployees.map(({ id }) => id)).toEqual(['other']);
});

test.each([[[]], [['Sam']]])('two Sams stay two, with %j saved', async (employees) => {
  const receiver = await openImportingStore({ employees });
  await receiver.merge(createTeamFile(...TWO_SAMS));
  await receiver.merge(createTeamFile(...[...TWO_SAMS].reverse()));
  expect(await receiver.readNames()).toEqual(['Sam', 'Sam']);
});

describe('with two saved namesakes', () => {
  const seed = {
    employees: TWO_SAMS,
    shifts: [createWork('sam-1', MONDAY, '09:00-17:00'), createWork('sam-2', TUESDAY, '09:00-17:00')],
  };
  const file = createRoster([createWork('Sam', TUESDAY, '09:00-17:00')], { employees: ['Sam'] });

  test('the one with the same shifts matches', async () => {
    const { people } = await (await openImportingStore(seed)).compare(file);
    expect(people.employeesByIncomingId.get('Sam').id).toBe('sam-2');
  });

  test('the name is reported as ambiguous', async () => {
    const { people } = await (await openImportingStore(seed)).compare(file);
    expect(people.ambiguousNames).toEqual(['Sam']);
  });
});

test('a rename by the sender is taken over and makes no twin', async () => {
  const receiver = await openImportingStore({ employees: ['Ana'] });
  await receiver.merge(createTeamFile({ id: 'remote', name: 'Ana' }));
  await receiver.merge(createTeamFile({ id: 'remote', name: 'Ana Silva' }));
  expect(await receiver.readNames()).toEqual(['Ana Silva']);
});

test('a rename on this device stays and makes no twin', async () => {
  const receiver = await openImportingStore({ employees: ['Ana'] });
  await receiver.merge(createTeamFile({ id: 'remote', name: 'Ana' }));
  await receiver.commit(renameEmployee('Ana', 'Boss'));
  await receiver.merge(createTeamFile({ id: 'remote', name: 'Ana Silva' }));
  expect(await receiver.readNames()).toEqual(['Boss']);
});

describe('an archived person in the file', () => {
  const seed = { employees: [{ name: 'Ana', archived: true }] };
  const file = createTeamFile({ id: 'remote', name: 'Ana' });

  test('is offered for restoring', async () => {
    const { people } = await (await openImportingStore(seed)).compare(file);
    expect(people.archivedEmployees.map(({ id }) => id)).toEqual(['Ana']);
  });

  test.each([true, false])('makes no twin when restoresArchived is %s', async (restoresArchived) => {
    const receiver = await openImportingStore(seed);
    await receiver.merge(file, { restoresArchived });
    expect((await receiver.readAllRows()).employees).toMatchObject([
      { id: 'Ana', archived: !restoresArchived },
    ]);
  });
});
