import { canInviteMember, type Conversation } from '@farhail/protocol';
import { View } from 'react-native';
import { useContactStep } from '../../hooks/useContactStep';
import { useGroupWelcome } from '../../hooks/useGroupWelcome';
import { formatSharedTags, formatTagLabel } from '../../utils/interests';
import type { RosterEntry } from '../../utils/roster';
import { counted, spoken } from '../../utils/words';
import { Avatar, IconButton, Button, Row, SectionTitle, Text } from '../base';
import { MemberCard } from '../members';

interface Props {
  group: Conversation;
  hasSpoken: boolean;
  onDismiss: () => void;
}

/** Invites a first hello in a group's Chat, and introduces the members most like the user. */
export function WelcomeCard({ group, hasSpoken, onDismiss }: Props) {
  const { closest, likeMindedCount, card, seeLikeMinded, invite } = useGroupWelcome(group.id);
  const others = group.memberCount - 1;
  const toLikeMinded = (
    <Button
      label={`${counted(likeMindedCount, 'member shares', 'members share')} your interests`}
      icon="interests"
      kind="link"
      size="row"
      onPress={seeLikeMinded}
    />
  );

  // The answers need the room now, but the way to the people must not vanish with the card.
  if (hasSpoken) return likeMindedCount > 0 && toLikeMinded;
  return (
    <View
      role="region"
      aria-label="Welcome"
      className={`mx-3 mb-3 overflow-hidden rounded-[20px] border border-line bg-panel ${closest.length ? 'pb-1' : 'pb-4'}`}
    >
      <View className="gap-1 px-4 pt-3">
        <Text role="heading" variant="title" className="pr-8">
          {others ? 'Say hello' : 'It’s just you so far'}
        </Text>
        <Text variant="second" tone="inkSoft">
          {others
            ? 'Hold the microphone below and introduce yourself.'
            : 'Bring in your contacts, or hold the microphone to leave them a first clip.'}
        </Text>
        {!others && canInviteMember(group.role) && (
          <Button
            label="Invite contacts"
            icon="person-add"
            size="row"
            onPress={invite}
            className="mt-1 self-start"
          />
        )}
      </View>
      {closest.length > 0 && <SectionTitle>Most in common with you</SectionTitle>}
      {closest.map((member) => (
        <Introduction
          key={member.id}
          member={member}
          mayAsk={group.isPublic}
          onOpen={() => card.openCard(group.id, member)}
        />
      ))}
      {likeMindedCount > closest.length && toLikeMinded}
      <View className="absolute right-0.5 top-0.5">
        <IconButton icon="close" label="Dismiss welcome" tone="inkSoft" onPress={onDismiss} />
      </View>
      <MemberCard {...card.cardProps} />
    </View>
  );
}

interface IntroductionProps {
  member: RosterEntry;
  mayAsk: boolean;
  onOpen: () => void;
}

function Introduction({ member, mayAsk, onOpen }: IntroductionProps) {
  const { displayName, avatarUrl, sharedTags } = member;
  const step = useContactStep(member, mayAsk);
  return (
    <Row
      aria-label={spoken(displayName, formatSharedTags(sharedTags))}
      leading={<Avatar name={displayName} url={avatarUrl} size={40} />}
      title={displayName}
      actions={step && <Button {...step} icon={undefined} size="row" />}
      onPress={onOpen}
    >
      <Text variant="tag" tone="inkBlue">
        {sharedTags.map(formatTagLabel).join(', ')}
      </Text>
    </Row>
  );
}
