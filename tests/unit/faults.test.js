import { injectFaults } from '../../dev/functions/faults';

let write;

function callWithFault(fault) {
  return injectFaults({ write }, () => fault).write();
}

beforeEach(() => {
  jest.useFakeTimers();
  write = jest.fn();
});

afterEach(() => jest.useRealTimers());

test('`delay` calls the stand-in after 8 s', async () => {
  callWithFault('delay');
  await jest.advanceTimersByTimeAsync(7999);
  expect(write).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(write).toHaveBeenCalled();
});

test('`timeout` rejects after 60 s', async () => {
  const onError = jest.fn();
  callWithFault('timeout').catch(onError);
  await jest.advanceTimersByTimeAsync(59999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalled();
});
