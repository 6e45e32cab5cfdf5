import { intersectTags, type Member } from '@farhail/protocol';
import { useRecyclingState } from '@shopify/flash-list';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import type { PersonSummary } from '../../hooks/useMemberCard';
import type { JoinRow } from '../../utils/chatRows';
import { formatCount, isolateBidiText, joinAccessibilityLabel } from '../../utils/textFormat';
import { Avatar, BasePressable, Button, Text } from '../base';
import { DaySeparator } from './DaySeparator';

const INITIAL_JOIN_COUNT = 3;
const JOIN_PAGE_SIZE = 25;

interface Props {
  row: JoinRow;
  onOpenCard: (newcomer: PersonSummary) => void;
}

/** Shows the latest joins of a row, and the earlier ones on request. */
export function JoinEntry({ row: { newcomers, joinedAt, startsDay }, onOpenCard }: Props) {
  const [visibleCount, setVisibleCount] = useRecyclingState(INITIAL_JOIN_COUNT, [joinedAt]);
  const hiddenCount = newcomers.length - visibleCount;
  return (
    <View className="px-3 pb-2.5">
      {startsDay && <DaySeparator timestamp={joinedAt} />}
      <View className="items-center gap-1">
        {hiddenCount > 0 && (
          <Button
            label={`${formatCount(hiddenCount, 'other')} joined`}
            icon="unfold-more"
            kind="link"
            size="row"
            onPress={() => setVisibleCount(visibleCount + JOIN_PAGE_SIZE)}
          />
        )}
        {newcomers.slice(-visibleCount).map((newcomer) => (
          <JoinLine key={newcomer.userId} newcomer={newcomer} onOpenCard={onOpenCard} />
        ))}
      </View>
    </View>
  );
}

function JoinLine({ newcomer, onOpenCard }: Pick<Props, 'onOpenCard'> & { newcomer: Member }) {
  const { userId, displayName, avatarUrl, interestTags } = newcomer;
  const sharedTags = intersectTags(interestTags, useAccount().interestTags);
  const title = `${isolateBidiText(displayName)} joined`;
  const interests = sharedTags.length > 0 && `You both like ${sharedTags.join(', ')}`;
  return (
    <BasePressable
      aria-label={joinAccessibilityLabel(title, interests)}
      accessibilityHint="Opens their card"
      onPress={() => onOpenCard({ id: userId, displayName, avatarUrl })}
      className="max-w-full flex-row items-center gap-2 rounded-[22px] bg-surfaceCard py-1.5 pl-2 pr-4"
    >
      <Avatar name={displayName} url={avatarUrl} size={28} />
      <View className="shrink">
        <Text variant="strip" className="text-left">
          {title}
        </Text>
        {interests && (
          <Text variant="caption" tone="foregroundPrimary" className="text-left">
            {interests}
          </Text>
        )}
      </View>
    </BasePressable>
  );
}
