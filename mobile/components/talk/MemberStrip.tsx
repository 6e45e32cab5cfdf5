import { canInviteMember, type Conversation } from '@farhail/protocol';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/usePresence';
import { useMemberAvatars, type MemberAvatar } from '../../hooks/useMemberAvatars';
import { getShortName } from '../../utils/conversationLabels';
import { joinAccessibilityLabel } from '../../utils/textFormat';
import { Icon, PulseRings, Text, BasePressable } from '../base';
import { PresenceAvatar } from '../presence';

export function MemberStrip({ conversation, size }: { conversation: Conversation; size: number }) {
  const { avatars, overflowCount, isLoading } = useMemberAvatars(conversation);
  const navigateTo = useAppNavigation();
  if (isLoading) return <StripSkeleton size={size} />;

  const memberItems = avatars.map((avatar) => (
    <MemberStripItem key={avatar.id} conversationId={conversation.id} avatar={avatar} size={size} />
  ));
  if (conversation.type === 'direct')
    return <View className="flex-row justify-center py-2.5">{memberItems}</View>;

  const speakerLabels = avatars
    .filter((avatar) => avatar.isSpeaking)
    .map((avatar) => `${avatar.displayName} is talking`);
  const openMembers = () => navigateTo.members(conversation.id);
  const shouldOfferInvite = conversation.memberCount === 1 && canInviteMember(conversation.role);
  return (
    <View className="flex-row justify-center pr-2">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="grow-0">
        <BasePressable
          aria-label={joinAccessibilityLabel('Members', ...speakerLabels)}
          onPress={openMembers}
          className="flex-row py-2.5 pl-2"
        >
          {memberItems}
        </BasePressable>
      </ScrollView>
      <BasePressable
        onPress={shouldOfferInvite ? () => navigateTo.invite(conversation.id) : openMembers}
        className="py-2.5"
      >
        <StripItem
          size={size}
          caption={shouldOfferInvite ? 'Invite' : 'See all'}
          tone="foregroundPrimary"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-surfaceCard">
            {overflowCount ? (
              <Text variant="tag" tone="foregroundPrimary" allowFontScaling={false}>
                +{overflowCount}
              </Text>
            ) : (
              <Icon
                name={shouldOfferInvite ? 'person-add' : 'more-horiz'}
                tone="foregroundPrimary"
              />
            )}
          </View>
        </StripItem>
      </BasePressable>
    </View>
  );
}

export function StripSkeleton({ size }: { size: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="flex-row justify-center py-2.5"
    >
      {[0, 1, 2, 3].map((index) => (
        <StripItem key={index} size={size} caption={'\u00a0'}>
          <View className="flex-1 rounded-full bg-surfaceMuted" />
        </StripItem>
      ))}
    </View>
  );
}

interface MemberStripItemProps {
  conversationId: string;
  avatar: MemberAvatar;
  size: number;
}

function MemberStripItem({ conversationId, avatar, size }: MemberStripItemProps) {
  const isOnline = useIsOnline(conversationId, avatar.id);
  const { displayName, avatarUrl, isSpeaking, isOwn } = avatar;
  const name = isOwn ? 'You' : getShortName(displayName);
  return (
    <StripItem
      size={size}
      caption={isSpeaking ? 'Talking' : name}
      tone={isSpeaking ? 'foregroundSuccess' : undefined}
    >
      {isSpeaking && <PulseRings color="foregroundSuccess" />}
      {isSpeaking && (
        <View className="absolute -inset-1 rounded-full border-2 border-foregroundSuccess bg-surfaceBase" />
      )}
      <PresenceAvatar name={displayName} url={avatarUrl} size={size} isOnline={isOnline} />
    </StripItem>
  );
}

interface StripItemProps {
  size: number;
  caption: string;
  tone?: 'foregroundSuccess' | 'foregroundPrimary';
  children: ReactNode;
}

function StripItem({ size, caption, tone, children }: StripItemProps) {
  return (
    <View className="items-center gap-1.5" style={{ width: size + 16 }}>
      <View style={{ width: size, height: size }}>{children}</View>
      <Text
        variant={tone ? 'tag' : 'caption'}
        tone={tone ?? 'foregroundMuted'}
        tight
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {caption}
      </Text>
    </View>
  );
}
