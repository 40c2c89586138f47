import { ServiceError } from '../../../services/serviceError';
import { createSyncJob } from '../../../services/sync/syncJob';

let runSync;
let reportError;
let job;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  runSync = jest.fn().mockResolvedValue(0);
  reportError = jest.fn();
  job = createSyncJob({ runSync, reportError, countPending: async () => 0 });
});

afterEach(() => jest.useRealTimers());

async function setOnline(isOnline) {
  job.setOnline(isOnline);
  await jest.advanceTimersByTimeAsync(0);
}

test('does not sync while offline', async () => {
  await setOnline(false);
  job.notifyEdit();
  await jest.advanceTimersByTimeAsync(60000);
  expect(runSync).not.toHaveBeenCalled();
  expect(job.status.getState().state).toBe('offline');
});

test('syncs when the connection returns', async () => {
  await setOnline(false);
  await setOnline(true);
  expect(job.status.getState().state).toBe('synced');
});

test('syncs once after a series of edits', async () => {
  await setOnline(true);
  for (let count = 0; count < 5; count += 1) {
    job.notifyEdit();
    await jest.advanceTimersByTimeAsync(300);
  }
  await jest.advanceTimersByTimeAsync(60000);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('doubles the retry delay up to five minutes', async () => {
  const runSeconds = [];
  runSync.mockImplementation(async () => {
    runSeconds.push(Date.now() / 1000);
    throw new ServiceError('unreachable');
  });
  await setOnline(true);
  await jest.advanceTimersByTimeAsync(1110 * 1000);
  expect(runSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('a request during a run starts another run after it', async () => {
  runSync.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 10000, 0)));
  await setOnline(true);
  job.syncNow();
  await jest.advanceTimersByTimeAsync(9000);
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(9000);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('shows that the server refused a record', async () => {
  runSync.mockResolvedValue(1);
  await setOnline(true);
  expect(job.status.getState().state).toBe('refused');
});

test('reports an unexpected error, and not a network failure', async () => {
  const defect = new TypeError('row is undefined');
  runSync.mockRejectedValueOnce(new ServiceError('timeout')).mockRejectedValueOnce(defect);
  await setOnline(true);
  await jest.advanceTimersByTimeAsync(2000);
  expect(reportError.mock.calls).toEqual([[defect]]);
});

test('does not retry after it is stopped', async () => {
  runSync.mockRejectedValue(new ServiceError('unreachable'));
  await setOnline(true);
  job.stop();
  await jest.advanceTimersByTimeAsync(60000);
  expect(runSync).toHaveBeenCalledTimes(1);
});
