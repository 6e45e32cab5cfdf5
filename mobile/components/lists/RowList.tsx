import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useRowTapGuard } from '../../hooks/useTapGuard';
import { TapGuardProvider } from '../base/TapGuard';
import { ListCell } from './ListCell';

// By default the list would keep its place, and hide a row that has just arrived at the top.
const LET_ROWS_MOVE = { disabled: true };

const idOf = ({ id }: { id: string }) => id;

interface Props<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  renderItem: ListRenderItem<Item>;
  /** The search that the rows answer. When it changes, the list returns to its top. */
  startsOverWith?: string;
}

/** A list of any length whose rows can be tapped while the keyboard is up. */
export function RowList<Item extends { id: string }>({
  startsOverWith,
  data,
  renderItem,
  ...props
}: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const isRowGuarded = useRowTapGuard({ ids: data.map(idOf), searchKey: startsOverWith });
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [startsOverWith]);
  return (
    <FlashList
      ref={list}
      data={data}
      renderItem={(row) => (
        <TapGuardProvider isActive={isRowGuarded(row.index)}>{renderItem(row)}</TapGuardProvider>
      )}
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
