import { Position } from '@farhail/protocol';
import { View } from 'react-native';
import { useClientSession } from '../../../context/clientSession';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatTimeOrDay } from '../../../utils/time';
import { Icon, Text, BasePressable } from '../../base';
import { Bubble, getLongPressProps, type BubbleProps } from './Bubble';

// Four decimals are about ten metres.
const formatDegrees = (value: number, plus: string, minus: string) =>
  `${Math.abs(value).toFixed(4)}°\u00a0${value < 0 ? minus : plus}`;

export function LocationBubble({ message, isOwn, onMore }: BubbleProps) {
  const { scheduler } = useClientSession();
  const navigateTo = useAppNavigation();
  const { id, conversationId, senderName, createdAt } = message;
  const { lat, lng } = Position.parse(message);

  function openMap() {
    const when = formatTimeOrDay(createdAt, scheduler.serverNow());
    navigateTo.map(conversationId, { id, lat, lng, senderName, when });
  }

  return (
    <BasePressable
      aria-label={isOwn ? 'Your location' : `Location from ${senderName}`}
      accessibilityHint="Opens the map"
      onPress={openMap}
      {...getLongPressProps(message, onMore)}
      className="rounded-[18px]"
    >
      <Bubble isOwn={isOwn} className="flex-row items-center gap-2.5 py-2.5 pl-2.5 pr-3">
        <View className="size-11 items-center justify-center rounded-full bg-fillSuccess">
          <Icon name="place" tone="white" />
        </View>
        <View className="shrink">
          <Text variant="rowTitle" className="text-left">
            Location
          </Text>
          <Text variant="caption" tone="foregroundMuted" className="text-left">
            {formatDegrees(lat, 'N', 'S')}, {formatDegrees(lng, 'E', 'W')}
          </Text>
        </View>
      </Bubble>
    </BasePressable>
  );
}
