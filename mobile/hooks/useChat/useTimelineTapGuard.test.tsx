import { act, renderHook } from '@testing-library/react-native';
import { TAP_GUARD_MS } from '../useTapGuard';
import { BURST_GAP_MS, useTimelineTapGuard } from './useTimelineTapGuard';

jest.unmock('../useTapGuard');
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const advanceTime = (ms) => act(() => jest.advanceTimersByTime(ms));

const createRows = (status, count) =>
  Array.from({ length: count }, (_, index) => ({ key: `${status} ${index}`, message: { status } }));

const renderGuard = (initialProps) =>
  renderHook(
    ({ sentCount = 0, failedCount = 0, isScrolledBack = false }) =>
      useTimelineTapGuard(
        [...createRows('sent', sentCount), ...createRows('failed', failedCount)],
        isScrolledBack,
      ),
    { initialProps },
  );

function renderInactiveGuard(initialProps) {
  const guard = renderGuard(initialProps);
  advanceTime(TAP_GUARD_MS);
  return guard;
}

test('guards a timeline that has just appeared', () => {
  expect(renderGuard({ sentCount: 1 }).result.current).toBe(true);
});

test('guards the rows for TAP_GUARD_MS after a new message', () => {
  const { result, rerender } = renderInactiveGuard({ sentCount: 1 });
  rerender({ sentCount: 2 });
  expect(result.current).toBe(true);

  advanceTime(TAP_GUARD_MS);
  expect(result.current).toBe(false);
});

test('does not guard the rows again while messages keep arriving', () => {
  const { result, rerender } = renderInactiveGuard({ sentCount: 1 });
  rerender({ sentCount: 2 });
  for (let sentCount = 3; sentCount < 20; sentCount++) {
    advanceTime(TAP_GUARD_MS);
    rerender({ sentCount });
    expect(result.current).toBe(false);
  }
});

test('guards the rows at the start of the next burst, not at the end of the last', () => {
  const { result, rerender } = renderInactiveGuard({ sentCount: 1 });
  rerender({ sentCount: 2 });
  advanceTime(BURST_GAP_MS);
  expect(result.current).toBe(false);

  rerender({ sentCount: 3 });
  expect(result.current).toBe(true);
});

test('ignores a new message while the list is scrolled back', () => {
  const { result, rerender } = renderInactiveGuard({ sentCount: 1, isScrolledBack: true });
  rerender({ sentCount: 2, isScrolledBack: true });
  expect(result.current).toBe(false);
});

test('guards the rows after a retry during a burst', () => {
  const { result, rerender } = renderInactiveGuard({ sentCount: 1, failedCount: 2 });
  rerender({ sentCount: 2, failedCount: 2 });
  advanceTime(TAP_GUARD_MS);
  rerender({ sentCount: 2, failedCount: 1 });
  expect(result.current).toBe(true);
});
