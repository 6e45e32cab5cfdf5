import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** The item whose sheet is open. It closes when the item goes, or the user goes to another screen. */
export function useChosen<Item extends { id: string }>(items: Item[] | undefined) {
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = items?.find(({ id }) => id === chosenId);
  if (chosenId && !chosen) setChosenId(null);

  const open = useCallback((id: string) => {
    Keyboard.dismiss();
    setChosenId(id);
  }, []);
  const close = useCallback(() => setChosenId(null), []);
  useFocusEffect(useCallback(() => close, [close]));
  return { chosen, open, close };
}
