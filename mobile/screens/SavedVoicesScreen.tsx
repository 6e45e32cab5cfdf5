import { useMemo } from 'react';
import { useStore } from 'zustand';
import { EmptyState, Screen, Text } from '../components/base';
import { MiniPlayer } from '../components/listening';
import { RowList } from '../components/lists';
import { DeleteSavedVoiceSheet, SavedVoiceRow } from '../components/settings';
import { useClientSession } from '../context/clientSession';
import { useSelectedItem } from '../hooks/useSelectedItem';

export function SavedVoicesScreen() {
  const { savedVoices } = useClientSession();
  const { voices } = useStore(savedVoices.state);
  const rows = useMemo(() => voices.map((voice) => ({ id: voice.message.id, voice })), [voices]);
  const { selected, open, close } = useSelectedItem(rows);
  return (
    <Screen back title="Saved voices">
      {rows.length ? (
        <RowList
          data={rows}
          ListHeaderComponent={
            <Text variant="second" tone="foregroundMuted" className="px-4 pb-2 pt-4">
              These stay on this phone until you delete them, and play without a network.
            </Text>
          }
          renderItem={({ item }) => (
            <SavedVoiceRow voice={item.voice} onDelete={() => open(item.id)} />
          )}
        />
      ) : (
        <EmptyState
          icon="bookmark-border"
          title="No saved voices"
          message="To keep a clip on this phone, tap the bookmark on it in a chat."
        />
      )}
      <MiniPlayer />
      <DeleteSavedVoiceSheet voice={selected?.voice} onClose={close} />
    </Screen>
  );
}
