import { canInviteMember, type Conversation } from '@farhail/protocol';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useGoTo } from '../../hooks/useGoTo';
import { useIsOnline } from '../../hooks/usePresence';
import { useStripFaces, type Face } from '../../hooks/useStripFaces';
import { shortName } from '../../utils/conversationWords';
import { spoken } from '../../utils/words';
import { Icon, PulseRings, Text, BasePressable } from '../base';
import { PresenceAvatar } from '../presence';

export function MemberStrip({ conversation, size }: { conversation: Conversation; size: number }) {
  const { faces, moreCount, isLoading } = useStripFaces(conversation);
  const goTo = useGoTo();
  if (isLoading) return <StripSkeleton size={size} />;

  const seats = faces.map((face) => (
    <FaceSeat key={face.id} conversationId={conversation.id} face={face} size={size} />
  ));
  if (conversation.type === 'direct')
    return <View className="flex-row justify-center py-2.5">{seats}</View>;

  const talkers = faces
    .filter((face) => face.isSpeaking)
    .map((face) => `${face.displayName} is talking`);
  const openMembers = () => goTo.members(conversation.id);
  const needsCompany = conversation.memberCount === 1 && canInviteMember(conversation.role);
  return (
    <View className="flex-row justify-center pr-2">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="grow-0">
        <BasePressable
          aria-label={spoken('Members', ...talkers)}
          onPress={openMembers}
          className="flex-row py-2.5 pl-2"
        >
          {seats}
        </BasePressable>
      </ScrollView>
      <BasePressable
        onPress={needsCompany ? () => goTo.invite(conversation.id) : openMembers}
        className="py-2.5"
      >
        <Seat size={size} caption={needsCompany ? 'Invite' : 'See all'} tone="inkBlue">
          <View className="flex-1 items-center justify-center rounded-full bg-tile">
            {moreCount ? (
              <Text variant="tag" tone="inkBlue" allowFontScaling={false}>
                +{moreCount}
              </Text>
            ) : (
              <Icon name={needsCompany ? 'person-add' : 'more-horiz'} tone="inkBlue" />
            )}
          </View>
        </Seat>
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
      {[0, 1, 2, 3].map((seat) => (
        <Seat key={seat} size={size} caption={'\u00a0'}>
          <View className="flex-1 rounded-full bg-quiet" />
        </Seat>
      ))}
    </View>
  );
}

interface FaceSeatProps {
  conversationId: string;
  face: Face;
  size: number;
}

function FaceSeat({ conversationId, face, size }: FaceSeatProps) {
  const isOnline = useIsOnline(conversationId, face.id);
  const { displayName, avatarUrl, isSpeaking, isOwn } = face;
  const name = isOwn ? 'You' : shortName(displayName);
  return (
    <Seat
      size={size}
      caption={isSpeaking ? 'Talking' : name}
      tone={isSpeaking ? 'inkGreen' : undefined}
    >
      {isSpeaking && <PulseRings colour="inkGreen" />}
      {isSpeaking && (
        <View className="absolute -inset-1 rounded-full border-2 border-inkGreen bg-page" />
      )}
      <PresenceAvatar name={displayName} url={avatarUrl} size={size} isOnline={isOnline} />
    </Seat>
  );
}

interface SeatProps {
  size: number;
  caption: string;
  tone?: 'inkGreen' | 'inkBlue';
  children: ReactNode;
}

function Seat({ size, caption, tone, children }: SeatProps) {
  return (
    <View className="items-center gap-1.5" style={{ width: size + 16 }}>
      <View style={{ width: size, height: size }}>{children}</View>
      <Text
        variant={tone ? 'tag' : 'caption'}
        tone={tone ?? 'inkSoft'}
        tight
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {caption}
      </Text>
    </View>
  );
}
