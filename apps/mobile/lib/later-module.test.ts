import { laterModule } from './later-module';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('downloads once for every caller, and again after a failure', async () => {
  const download = jest.fn().mockRejectedValueOnce(new Error('Offline')).mockResolvedValue('code');
  const later = laterModule(download);
  const loads = Promise.all([later.load(), later.load()]);
  await jest.advanceTimersByTimeAsync(2000);
  expect([await loads, later.getState().module]).toEqual([['code', 'code'], 'code']);
  expect(download).toHaveBeenCalledTimes(2);
});
