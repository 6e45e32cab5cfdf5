import type { Size } from '@farhail/core';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useMapTalk } from '../../hooks/useMapTalk';
import type { StackRoutes } from '../../navigation/routes';
import { formatCount } from '../../utils/textFormat';
import { InlineError, Text } from '../base';
import { MiniPlayer } from '../listening';
import { PeopleMap } from './PeopleMap';

function formatSharerCount(otherCount: number, isSharing: boolean) {
  if (!otherCount) return isSharing ? 'Only you are sharing' : 'Nobody is sharing';
  return `${isSharing ? `You and ${formatCount(otherCount, 'other')}` : formatCount(otherCount, 'person', 'people')} sharing`;
}

/** The map and its overlays. */
export const MapArea = memo(function MapArea({
  conversationId,
  sentLocation,
}: StackRoutes['MapTalk']) {
  const { pins, otherCount, ownFix, isSharing, status, reload } = useMapTalk(conversationId);
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="region"
      aria-label="Map"
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
      className="flex-1 overflow-hidden bg-surfaceInput"
    >
      {size && <PeopleMap size={size} pins={pins} ownFix={ownFix} sentLocation={sentLocation} />}
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0">
        <MiniPlayer />
        {status === 'failed' ? (
          <InlineError
            message={pins.length ? 'Pins may be out of date.' : 'Pins didn’t load.'}
            onRetry={reload}
            className="border-b border-divider bg-surfaceRaised px-4"
          />
        ) : (
          <View className="pointer-events-none m-2 self-start rounded-full border border-divider bg-surfaceHeader px-3 py-1">
            <Text variant="strip" tone="foregroundMuted" tight>
              {status === 'loading' ? 'Loading pins…' : formatSharerCount(otherCount, isSharing)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
});
