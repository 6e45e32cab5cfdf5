import { act, renderAsync, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { ServicesContext } from '../../context/services';
import { TAP_GUARD_MS } from '../../hooks/useTapGuard';
import { RowList } from '../lists/RowList';
import { BasePressable } from './BasePressable';
import { SwitchRow } from './SwitchRow';
import { TapGuard } from './TapGuard';

jest.unmock('../../hooks/useTapGuard');
// The list is rendered without a navigator.
jest.mock('@react-navigation/native', () => ({ useScrollToTop() {} }));
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const advanceTime = (ms) => act(async () => jest.advanceTimersByTime(ms));
const getDisabledLabels = () =>
  screen
    .queryAllByRole('button', { disabled: true })
    .map(({ props }) => props.accessibilityLabel)
    .sort();

const createGuardedButton = (label) => (
  <TapGuard resetKey={label}>
    <BasePressable aria-label={label} />
  </TapGuard>
);

const createList = (ids, searchKey = '') => (
  <RowList
    searchKey={searchKey}
    data={ids.map((id) => ({ id }))}
    renderItem={({ item }) => <BasePressable aria-label={item.id} />}
  />
);

async function renderUnguarded(element) {
  await renderAsync(element);
  await advanceTime(TAP_GUARD_MS);
}

test('a new control is disabled for TAP_GUARD_MS', async () => {
  await renderAsync(createGuardedButton('Answer'));
  await advanceTime(TAP_GUARD_MS - 1);
  expect(getDisabledLabels()).toEqual(['Answer']);

  await advanceTime(1);
  expect(getDisabledLabels()).toEqual([]);
});

test('a control is disabled again when resetKey changes', async () => {
  await renderUnguarded(createGuardedButton('Call again'));
  await screen.rerenderAsync(createGuardedButton('Cancel'));
  expect(getDisabledLabels()).toEqual(['Cancel']);
});

test('only the rows that moved are disabled', async () => {
  await renderUnguarded(createList(['a', 'b', 'c']));
  await screen.rerenderAsync(createList(['b', 'a', 'c']));
  expect(getDisabledLabels()).toEqual(['a', 'b']);
});

test('moved rows are enabled again after TAP_GUARD_MS', async () => {
  await renderUnguarded(createList(['a', 'b']));
  await screen.rerenderAsync(createList(['b', 'a']));
  await advanceTime(TAP_GUARD_MS);
  expect(screen.getByRole('button', { name: 'a' })).toBeEnabled();
});

test('search results take taps at once', async () => {
  await renderUnguarded(createList(['a', 'b', 'c']));
  await screen.rerenderAsync(createList(['c'], 'c'));
  expect(screen.getByRole('button', { name: 'c' })).toBeEnabled();
});

test('the native switch of a guarded row takes no touch', async () => {
  await renderAsync(
    <ServicesContext value={{ client: {} }}>
      <TapGuard>
        <SwitchRow title="Mute" value={false} onChange={() => {}} />
      </TapGuard>
    </ServicesContext>,
  );
  let container = screen.UNSAFE_getByType(Switch).parent;
  while (container.type !== 'View') container = container.parent;
  expect(container).toHaveProp('pointerEvents', 'none');
});
