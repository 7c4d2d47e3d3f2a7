import { createIdleScheduler } from './idleScheduler';

const PAUSE_MS = 1000;

function createPausedScheduler() {
  const scheduler = createIdleScheduler();
  scheduler.pauseTasks(PAUSE_MS);
  return { scheduler, task: jest.fn() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a task runs after the pause', () => {
  const { scheduler, task } = createPausedScheduler();
  scheduler.scheduleTask(task);

  jest.advanceTimersByTime(PAUSE_MS - 1);
  expect(task).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(task).toHaveBeenCalledTimes(1);
});

test('a second pause delays a task that is already waiting', () => {
  const { scheduler, task } = createPausedScheduler();
  scheduler.scheduleTask(task);
  jest.advanceTimersByTime(PAUSE_MS / 2);

  scheduler.pauseTasks(PAUSE_MS);
  jest.advanceTimersByTime(PAUSE_MS - 1);

  expect(task).not.toHaveBeenCalled();
});

test('a task that is scheduled after clearPause does not wait', () => {
  const { scheduler, task } = createPausedScheduler();
  scheduler.clearPause();

  scheduler.scheduleTask(task);
  jest.advanceTimersByTime(PAUSE_MS / 2);

  expect(task).toHaveBeenCalledTimes(1);
});

test('a task that is cancelled during the pause never runs', () => {
  const { scheduler, task } = createPausedScheduler();
  const cancelTask = scheduler.scheduleTask(task);
  jest.advanceTimersByTime(PAUSE_MS / 2);

  cancelTask();
  jest.runAllTimers();

  expect(task).not.toHaveBeenCalled();
});
