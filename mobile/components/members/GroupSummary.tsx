import { getConversationTitle } from '@farhail/core';
import {
  MAX_GROUP_MEMBERS,
  canEditGroup,
  canInviteMember,
  intersectTags,
  type Conversation,
} from '@farhail/protocol';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useReportSheet } from '../../context/reporting';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import type { MemberListing } from '../../hooks/useMemberList';
import { formatLocality } from '../../utils/groupLabels';
import { joinWithSeparator } from '../../utils/textFormat';
import { Icon, Row, Spinner, Text, BasePressable, type IconName } from '../base';
import { CardHeader } from '../profile';

type Props = Pick<MemberListing, 'invite' | 'edit' | 'setExit'> & { group: Conversation };

/** The group and what can be done to it. It leads the list, whose end may be 500 rows away. */
export function GroupSummary({ group, invite, edit, setExit }: Props) {
  const { memberships } = useClientSession();
  const { interestTags } = useAccount();
  const openReportSheet = useReportSheet();
  const { id, role, muted, tags } = group;
  const name = getConversationTitle(group);
  const isFull = group.memberCount >= MAX_GROUP_MEMBERS;
  return (
    <View className="pt-4">
      <CardHeader
        isGroup
        name={name}
        subtitle={joinWithSeparator(
          group.isPublic ? 'Public group' : 'Private group',
          formatLocality(group),
        )}
        description={group.description}
        tags={tags}
        shared={intersectTags(tags, interestTags)}
      />
      <View className="flex-row gap-2 px-4 pb-2 pt-4">
        <Tile
          icon={muted ? 'volume-off' : 'volume-up'}
          verb={muted ? 'Unmute' : 'Mute'}
          onPress={() => memberships.setMuted(id, !muted)}
        />
        {canEditGroup(role) && <Tile icon="edit" verb="Edit" onPress={edit} />}
        {role !== 'owner' && (
          <Tile
            icon="outlined-flag"
            verb="Report"
            onPress={() => openReportSheet({ name, target: { conversationId: id } })}
          />
        )}
        <Tile danger icon="logout" verb="Leave" onPress={() => setExit('leave')} />
        {canEditGroup(role) && (
          <Tile danger icon="delete-outline" verb="Delete" onPress={() => setExit('delete')} />
        )}
      </View>
      {canInviteMember(role) &&
        (isFull ? (
          <Row icon="groups" title="The group is full" detail="Remove someone to make room." />
        ) : (
          <Row icon="person-add" title="Invite contacts" onPress={invite} />
        ))}
    </View>
  );
}

interface TileProps {
  icon: IconName;
  verb: string;
  danger?: boolean;
  onPress: () => unknown;
}

function Tile({ icon, verb, danger, onPress }: TileProps) {
  const { run, busy } = useAction(onPress);
  const tone = danger ? 'foregroundError' : 'foregroundPrimary';
  return (
    <BasePressable
      aria-label={`${verb} group`}
      aria-busy={busy}
      onPress={() => run()}
      className="flex-1 items-center gap-0.5 rounded-[18px] bg-surfaceCard py-2"
    >
      <View className="h-6 justify-center">
        {busy ? <Spinner tone={tone} /> : <Icon name={icon} size={22} tone={tone} />}
      </View>
      <Text variant="strip" tone={tone} tight>
        {verb}
      </Text>
    </BasePressable>
  );
}
