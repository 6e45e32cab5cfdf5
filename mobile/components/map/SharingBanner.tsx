import type { SharingState } from '@farhail/core';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useConversationTitle } from '../../hooks/useConversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOffline } from '../../hooks/useOffline';
import { formatWaitReason } from '../../utils/mapLabels';
import { formatClockTime } from '../../utils/time';
import { formatCount, joinWithSeparator, isolateBidiText } from '../../utils/textFormat';
import { Icon, Button, Text, BasePressable } from '../base';

function formatHeading({ shares, located }: SharingState, isOffline: boolean) {
  if (!shares.length) return 'Other phone is sharing';
  return located.length ? 'Sharing your location' : formatWaitReason(isOffline);
}

/** Shown while any phone of the account shares anywhere, so that no share is forgotten. */
export function SharingBanner() {
  const { sharing } = useClientSession();
  const sharingState = useStore(sharing.state);
  const isOffline = useOffline();
  const shares = [...sharingState.remoteShares, ...sharingState.shares];
  const latest = shares.at(-1);
  const title = isolateBidiText(useConversationTitle(latest?.conversationId) ?? '');
  const navigateTo = useAppNavigation();
  if (!latest) return null;
  const isOnly = shares.length === 1;
  return (
    <View className="flex-row items-center gap-2 border-b border-divider bg-surfaceRaised pr-4">
      <BasePressable
        accessibilityHint="Opens the map"
        onPress={() => navigateTo.map(latest.conversationId)}
        className="flex-1 flex-row items-center gap-3 py-1 pl-4"
      >
        <Icon name="share-location" tone="foregroundPrimary" />
        <View className="flex-1">
          <Text variant="label" tight numberOfLines={1} className="text-left">
            {formatHeading(sharingState, isOffline)}
          </Text>
          <Text
            variant="caption"
            tone="foregroundMuted"
            tight
            numberOfLines={1}
            className="text-left"
          >
            {isOnly
              ? joinWithSeparator(`Until ${formatClockTime(latest.expiresAt)}`, title)
              : `In ${formatCount(shares.length, 'conversation')}`}
          </Text>
        </View>
      </BasePressable>
      <Button
        label={isOnly ? 'Stop' : 'Stop all'}
        aria-label={isOnly ? 'Stop sharing' : 'Stop all sharing'}
        kind="second"
        size="row"
        onPress={() => shares.forEach(({ conversationId }) => sharing.stop(conversationId))}
      />
    </View>
  );
}
