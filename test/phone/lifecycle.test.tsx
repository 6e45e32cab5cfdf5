import { lifecycle } from '../../mobile/services/lifecycle';
import { changeNetwork, lock, advanceTime, unlock } from './nativeHarness';

test('locking and unlocking are each reported once', () => {
  const seen = [];
  const cancel = lifecycle.onVisibleChange((visible) =>
    seen.push([visible, lifecycle.isVisible()]),
  );
  lock();
  unlock();
  cancel();
  lock();
  expect(seen).toEqual([
    [false, false],
    [true, true],
  ]);
});

test('a change of network is reported, but not the state at launch or a repeat', async () => {
  changeNetwork('NONE');
  const changed = jest.fn();
  lifecycle.onNetworkChange(changed);
  await advanceTime();
  expect(changed).toHaveBeenCalledTimes(0);

  changeNetwork('CELLULAR');
  changeNetwork('CELLULAR');
  expect(changed).toHaveBeenCalledTimes(1);

  changeNetwork('WIFI', false);
  changeNetwork('WIFI', true);
  expect(changed).toHaveBeenCalledTimes(3);
});
