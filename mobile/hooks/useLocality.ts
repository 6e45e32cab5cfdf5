import { useState } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { getPhoneLanguage } from '../services/language';

export type LocalityState = ReturnType<typeof useLocality>;

/** The language and area that Find groups ranks by. Both are stored on the phone. */
export function useLocality() {
  const { settings } = useClientSession();
  const [phoneLanguage] = useState(getPhoneLanguage);
  const storedLanguage = useStore(settings.state, ({ searchLanguage }) => searchLanguage);
  return {
    language: storedLanguage === undefined ? phoneLanguage : storedLanguage,
    area: useStore(settings.state, ({ searchArea }) => searchArea),
    setLanguage: (searchLanguage: string | null) => settings.change({ searchLanguage }),
    setArea: (searchArea: string) => settings.change({ searchArea }),
  };
}
