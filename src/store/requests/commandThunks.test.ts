import { createFailingModel } from '../../../test/support/failingModel';
import { createWork, MONDAY, THURSDAY, TUESDAY, WEDNESDAY } from '../../../test/support/seeds';
import { openTestStore, readAllRows } from '../../../test/support/testStore';
import { AI_COMMAND_TABLE } from '../../db/aiCommandTable';
import { addShift } from '../../schedule/edits/shiftEdits';
import { loadSnapshot } from '../editThunks';
import { applyCommand, discardCommand, submitRequest } from './commandThunks';

async function openWithModel(options) {
  const testStore = await openTestStore({ employees: ['Ana', 'Ben'], hasModel: true }, options);
  const { store, device } = testStore;
  return {
    ...testStore,
    submitText: (text, { signal } = new AbortController()) =>
      store.dispatch(submitRequest({ text, inputMode: 'text' }, signal)),
    async readCommands() {
      // Queues behind the write of the record.
      await store.dispatch(loadSnapshot({}));
      return AI_COMMAND_TABLE.selectRows(device.sql);
    },
  };
}

test('a submitted request is recorded as parsed', async () => {
  const { submitText, readCommands } = await openWithModel();
  await submitText('Ana hat morgen frei');
  expect(await readCommands()).toMatchObject([
    {
      inputText: 'Ana hat morgen frei',
      inputMode: 'text',
      detectedLang: 'de',
      referenceDate: MONDAY,
      operations: [{ action: 'set_off', employeeId: 'Ana', date: TUESDAY }],
      state: 'parsed',
      error: null,
    },
  ]);
});

test.each([
  ['applied', applyCommand],
  ['discarded', discardCommand],
])('the record becomes %s', async (state, finishCommand) => {
  const { store, submitText, readCommands } = await openWithModel();
  const { command } = await submitText('Ana is off tomorrow');
  await store.dispatch(finishCommand(command));
  expect(await readCommands()).toMatchObject([{ id: command.id, state }]);
});

test('a Discard during Apply leaves the record applied', async () => {
  const { store, submitText, readCommands } = await openWithModel();
  const { command } = await submitText('Ana is off tomorrow');
  await Promise.all([store.dispatch(applyCommand(command)), store.dispatch(discardCommand(command))]);
  expect(await readCommands()).toMatchObject([{ state: 'applied' }]);
});

test('invalid model output is recorded as failed', async () => {
  const { submitText, readCommands } = await openWithModel(
    createFailingModel(async () => ({ text: 'Sure!' })),
  );
  await submitText('Ana is off tomorrow');
  expect(await readCommands()).toMatchObject([{ state: 'failed', error: 'invalidOutput' }]);
});

test('a reply after Discard is dropped', async () => {
  const abortController = new AbortController();
  const { submitText, readCommands } = await openWithModel(
    createFailingModel(async () => {
      abortController.abort();
      return { text: '[["off","P1","D2"]]' };
    }),
  );
  expect(await submitText('Ana is off tomorrow', abortController)).toMatchObject({ reason: 'cancelled' });
  expect(await readCommands()).toMatchObject([{ state: 'discarded', operations: [] }]);
});

test('today is read at each submit', async () => {
  const { device, submitText } = await openWithModel();
  device.now = `${TUESDAY}T00:01`;
  const { command } = await submitText('Ana is off tomorrow');
  expect(command.operations).toMatchObject([{ date: WEDNESDAY }]);
});

test('a reason is not copied into the note', async () => {
  const { device, store, submitText } = await openWithModel();
  const { command } = await submitText('Ana is off tomorrow, her kid is ill');
  await store.dispatch(applyCommand(command));
  expect((await readAllRows(device.sql)).shifts).toMatchObject([{ kind: 'off', note: '' }]);
});

test('Apply plans against the calendar as it is then', async () => {
  const { store, commit, submitText, readShiftLines } = await openWithModel();
  const { command } = await submitText('Ana works 05:00-13:00 on Friday');
  await commit(addShift(createWork('Ana', THURSDAY, '22:00-06:00')));
  const plan = await store.dispatch(applyCommand(command));
  expect(plan.errors).toMatchObject([{ rule: 'overlap' }]);
  expect(await readShiftLines()).toEqual([`Ana ${THURSDAY} work 22:00-06:00`]);
});

test('the shifts and the record are one transaction', async () => {
  const { device, store, submitText, readShiftLines } = await openWithModel();
  await device.sql.executeScript(
    `CREATE TRIGGER fail BEFORE UPDATE ON aiCommands BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
  );
  const { command } = await submitText('Ana is off tomorrow');
  await expect(store.dispatch(applyCommand(command))).rejects.toThrow('disk full');
  expect(await readShiftLines()).toEqual([]);
});
