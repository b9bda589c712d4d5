import {createSerialTask} from './scheduling';

test('requests during a run share one further run', async () => {
  const task = jest.fn(async () => undefined);
  const requestRun = createSerialTask(task);
  const firstRun = requestRun();
  await Promise.resolve();
  await Promise.all([firstRun, requestRun(), requestRun()]);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a run that rejects does not prevent the next', async () => {
  const task = jest.fn(async () => undefined).mockRejectedValueOnce(new Error('Injected failure'));
  const requestRun = createSerialTask(task);
  await Promise.allSettled([requestRun()]);
  await expect(requestRun()).resolves.toBeUndefined();
});
