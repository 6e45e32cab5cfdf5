import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { shallow } from 'zustand/shallow';

/** Longer than the gap in a double tap, and about the time it takes to find a new control. */
export const TAP_GUARD_MS = 500;

/** Returns true for `TAP_GUARD_MS` after each change of `resetKey`, and with `onMount` after mounting. */
export function useTapGuard(resetKey: unknown, { onMount = false } = {}): boolean {
  const [guard, setGuard] = useState({ resetKey, isActive: onMount });
  if (guard.resetKey !== resetKey) setGuard({ resetKey, isActive: true });

  useEffect(() => {
    if (!guard.isActive) return;
    const timer = setTimeout(() => setGuard({ ...guard, isActive: false }), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [guard]);

  return guard.isActive;
}

interface RowOrder {
  ids: string[];
  searchKey?: string;
}

const isSameOrder = (first: RowOrder, second: RowOrder) =>
  first.searchKey === second.searchKey && shallow(first.ids, second.ids);

/**
 * Returns a predicate: whether the row at `index` appeared or moved within `TAP_GUARD_MS`.
 * The results of a new `searchKey` are exempt, since the user is waiting for them.
 */
export function useRowTapGuard(order: RowOrder): (index: number) => boolean {
  const isNewList = useTapGuard(null, { onMount: true });
  const [previousOrder] = useDebounce(order, TAP_GUARD_MS, {
    equalityFn: isSameOrder,
    // Rows that keep changing places must not keep the others disabled.
    maxWait: 2 * TAP_GUARD_MS,
  });
  const isSameSearch = previousOrder.searchKey === order.searchKey;
  return (index) => isNewList || (isSameSearch && previousOrder.ids[index] !== order.ids[index]);
}
