import type { Conversation, PublicProfile } from '@farhail/protocol';
import { useAccount } from './useAccount';
import { useMembers } from './useMembers';
import { useSpeakers } from './useSpeakers';

export interface MemberAvatar extends Pick<PublicProfile, 'id' | 'displayName' | 'avatarUrl'> {
  isSpeaking: boolean;
  isOwn: boolean;
}

const MAX_AVATAR_COUNT = 12;

/** Returns up to `MAX_AVATAR_COUNT` members: speakers, then other members, then the user. */
export function useMemberAvatars({ id, peer, memberCount }: Conversation) {
  const account = useAccount();
  const speakerIds = useSpeakers(id);
  const { data: members, isLoading } = useMembers(id);

  const otherProfiles = (
    members?.map((member) => ({ ...member, id: member.userId })) ?? (peer ? [peer] : [])
  ).filter((profile) => profile.id !== account.id);
  const profiles = [...otherProfiles, account];
  const avatars = [...new Set([...speakerIds, ...profiles.map((profile) => profile.id)])]
    .slice(0, MAX_AVATAR_COUNT)
    .map((userId): MemberAvatar => {
      // Someone can start talking before the list that names them has loaded.
      const { displayName = 'Someone', avatarUrl = null } =
        profiles.find((profile) => profile.id === userId) ?? {};
      return {
        id: userId,
        displayName,
        avatarUrl,
        isSpeaking: speakerIds.includes(userId),
        isOwn: userId === account.id,
      };
    });

  return {
    avatars,
    overflowCount: Math.max(0, memberCount - avatars.length),
    isLoading: isLoading && !peer && !speakerIds.length,
  };
}
