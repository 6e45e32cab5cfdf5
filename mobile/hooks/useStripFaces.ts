import type { Conversation, PublicProfile } from '@farhail/protocol';
import { useAccount } from './useAccount';
import { useMembers } from './useMembers';
import { useSpeakers } from './useSpeakers';

export interface Face extends Pick<PublicProfile, 'id' | 'displayName' | 'avatarUrl'> {
  isSpeaking: boolean;
  isOwn: boolean;
}

const MOST_FACES = 12;

/** The first few of a conversation's people: speakers, then the others, then the user. */
export function useStripFaces({ id, peer, memberCount }: Conversation) {
  const account = useAccount();
  const speakerIds = useSpeakers(id);
  const { data: members, isLoading } = useMembers(id);

  const others = (
    members?.map((member) => ({ ...member, id: member.userId })) ?? (peer ? [peer] : [])
  ).filter((person) => person.id !== account.id);
  const people = [...others, account];
  const faces = [...new Set([...speakerIds, ...people.map((person) => person.id)])]
    .slice(0, MOST_FACES)
    .map((faceId): Face => {
      // Someone can start talking before the list that names them has loaded.
      const { displayName = 'Someone', avatarUrl = null } =
        people.find((person) => person.id === faceId) ?? {};
      return {
        id: faceId,
        displayName,
        avatarUrl,
        isSpeaking: speakerIds.includes(faceId),
        isOwn: faceId === account.id,
      };
    });

  return {
    faces,
    moreCount: Math.max(0, memberCount - faces.length),
    isLoading: isLoading && !peer && !speakerIds.length,
  };
}
