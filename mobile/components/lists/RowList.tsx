import { useScrollToTop } from '@react-navigation/native';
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

// By default the list would keep its scroll position, and hide a row that has just arrived at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

const getId = ({ id }: { id: string }) => id;

interface Props<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  renderItem: ListRenderItem<Item>;
  /** Identifies the search that produced `data`. When it changes, the list scrolls to its top. */
  searchKey?: string;
}

/** A list of any length whose rows can be tapped while the keyboard is up. */
export function RowList<Item extends { id: string }>({
  searchKey,
  data,
  renderItem,
  ...props
}: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const isRowGuarded = useRowTapGuard({ ids: data.map(getId), searchKey });
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);
  return (
    <FlashList
      ref={list}
      data={data}
      renderItem={(row) => (
        <TapGuardProvider isActive={isRowGuarded(row.index)}>{renderItem(row)}</TapGuardProvider>
      )}
      keyExtractor={getId}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
