import { canInviteMember, type Conversation } from '@farhail/protocol';
import { View } from 'react-native';
import { useContactStep } from '../../hooks/useContactStep';
import { useGroupWelcome } from '../../hooks/useGroupWelcome';
import { formatSharedTags, formatTagLabel } from '../../utils/interests';
import type { RosterEntry } from '../../utils/roster';
import { formatCount, joinAccessibilityLabel } from '../../utils/textFormat';
import { Avatar, IconButton, Button, Row, SectionTitle, Text } from '../base';
import { MemberCard } from '../members';

interface Props {
  group: Conversation;
  hasSpoken: boolean;
  onDismiss: () => void;
}

/** Invites a first hello in a group's Chat, and introduces the members most like the user. */
export function WelcomeCard({ group, hasSpoken, onDismiss }: Props) {
  const { introducedMembers, matchingMemberCount, card, openMatchingMembers, invite } =
    useGroupWelcome(group.id);
  const otherMemberCount = group.memberCount - 1;
  const matchingMembersButton = (
    <Button
      label={`${formatCount(matchingMemberCount, 'member shares', 'members share')} your interests`}
      icon="interests"
      kind="link"
      size="row"
      onPress={openMatchingMembers}
    />
  );

  // Replies need the space, so only the link to the matching members remains.
  if (hasSpoken) return matchingMemberCount > 0 && matchingMembersButton;
  return (
    <View
      role="region"
      aria-label="Welcome"
      className={`mx-3 mb-3 overflow-hidden rounded-[20px] border border-divider bg-surfaceRaised ${introducedMembers.length ? 'pb-1' : 'pb-4'}`}
    >
      <View className="gap-1 px-4 pt-3">
        <Text role="heading" variant="title" className="pr-8">
          {otherMemberCount ? 'Say hello' : 'It’s just you so far'}
        </Text>
        <Text variant="second" tone="foregroundMuted">
          {otherMemberCount
            ? 'Hold the microphone below and introduce yourself.'
            : 'Bring in your contacts, or hold the microphone to leave them a first clip.'}
        </Text>
        {!otherMemberCount && canInviteMember(group.role) && (
          <Button
            label="Invite contacts"
            icon="person-add"
            size="row"
            onPress={invite}
            className="mt-1 self-start"
          />
        )}
      </View>
      {introducedMembers.length > 0 && <SectionTitle>Most in common with you</SectionTitle>}
      {introducedMembers.map((member) => (
        <Introduction
          key={member.id}
          member={member}
          canRequestContact={group.isPublic}
          onOpen={() => card.openCard(group.id, member)}
        />
      ))}
      {matchingMemberCount > introducedMembers.length && matchingMembersButton}
      <View className="absolute right-0.5 top-0.5">
        <IconButton
          icon="close"
          label="Dismiss welcome"
          tone="foregroundMuted"
          onPress={onDismiss}
        />
      </View>
      <MemberCard {...card.cardProps} />
    </View>
  );
}

interface IntroductionProps {
  member: RosterEntry;
  canRequestContact: boolean;
  onOpen: () => void;
}

function Introduction({ member, canRequestContact, onOpen }: IntroductionProps) {
  const { displayName, avatarUrl, sharedTags } = member;
  const step = useContactStep(member, canRequestContact);
  return (
    <Row
      aria-label={joinAccessibilityLabel(displayName, formatSharedTags(sharedTags))}
      leading={<Avatar name={displayName} url={avatarUrl} size={40} />}
      title={displayName}
      actions={step && <Button {...step} icon={undefined} size="row" />}
      onPress={onOpen}
    >
      <Text variant="tag" tone="foregroundPrimary">
        {sharedTags.map(formatTagLabel).join(', ')}
      </Text>
    </Row>
  );
}
