import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import type { ChatRow } from '../../utils/chatRows';

const END_THRESHOLD = 120;

/**
 * Keeps the list at its end as messages and the keyboard come. Scrolling back stops that, until the
 * user returns or sends something.
 */
export function useAutoScroll(startsScrolledBack: boolean) {
  const { outbox } = useClientSession();
  const list = useRef<FlashListRef<ChatRow>>(null);
  const lastOffset = useRef(0);
  const [isScrolledBack, setScrolledBack] = useState(startsScrolledBack);
  const scrollToNewest = () => list.current?.scrollToEnd({ animated: false });

  useEffect(
    () =>
      outbox.state.subscribe(({ items }, before) => {
        if (items.length > before.items.length) list.current?.scrollToEnd({ animated: false });
      }),
    [outbox],
  );

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    const fromEnd = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset;
    // Content that grows also moves the end away, so only a move upwards counts as the user's.
    if (fromEnd <= END_THRESHOLD) setScrolledBack(false);
    else if (offset < lastOffset.current) setScrolledBack(true);
    lastOffset.current = offset;
  }

  return {
    list,
    isScrolledBack,
    scrollToNewest,
    onScroll,
    onResize() {
      if (!isScrolledBack) scrollToNewest();
    },
  };
}
