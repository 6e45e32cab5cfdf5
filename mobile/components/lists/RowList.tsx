import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { ListCell } from './ListCell';

// By default the list would keep its place, and hide a row that has just arrived at the top.
const LET_ROWS_MOVE = { disabled: true };

const idOf = ({ id }: { id: string }) => id;

interface Props<Item> extends FlashListProps<Item> {
  /** The search that the rows answer. When it changes, the list returns to its top. */
  startsOverWith?: string;
}

/** A list of any length whose rows can be tapped while the keyboard is up. */
export function RowList<Item extends { id: string }>({ startsOverWith, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [startsOverWith]);
  return (
    <FlashList
      ref={list}
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
