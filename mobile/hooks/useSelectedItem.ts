import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** The item whose sheet is open. It closes when the item goes, or the user goes to another screen. */
export function useSelectedItem<Item extends { id: string }>(items: Item[] | undefined) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = items?.find(({ id }) => id === selectedId);
  if (selectedId && !selected) setSelectedId(null);

  const open = useCallback((id: string) => {
    Keyboard.dismiss();
    setSelectedId(id);
  }, []);
  const close = useCallback(() => setSelectedId(null), []);
  useFocusEffect(useCallback(() => close, [close]));
  return { selected, open, close };
}
