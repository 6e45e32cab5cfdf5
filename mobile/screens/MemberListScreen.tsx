import { canInviteMember } from '@farhail/protocol';
import { View } from 'react-native';
import { Chip, EmptyState, Button, Screen, SearchField, Text } from '../components/base';
import { UnavailableGroup } from '../components/groups';
import { QueryBoundary, NoMatch, RowList } from '../components/lists';
import {
  ExitSheets,
  GroupSummary,
  JoinCodeRow,
  MemberCard,
  MemberEntry,
} from '../components/members';
import { useMemberList, type MemberListing } from '../hooks/useMemberList';
import { usePresenceSubscription } from '../hooks/usePresence';
import type { StackProps } from '../navigation/routes';
import { formatCount } from '../utils/textFormat';

export function MemberListScreen(props: StackProps<'Members'>) {
  const list = useMemberList(props);
  const { group, request, rows, query, setQuery, openCard, cardProps } = list;
  const presenceScope = group && !group.isPublic ? group.id : null;
  usePresenceSubscription(presenceScope);
  if (!group) return <UnavailableGroup title="Members" />;
  return (
    <Screen
      back
      title="Members"
      heading={<SearchField label="Search members" value={query} onChangeText={setQuery} />}
    >
      <QueryBoundary what="Members" request={request}>
        <RowList
          searchKey={query}
          data={rows}
          renderItem={({ item }) => (
            <MemberEntry member={item} presenceScope={presenceScope} onOpen={openCard} />
          )}
          ListHeaderComponent={
            <>
              {list.showsSummary && <GroupSummary {...list} group={group} />}
              {list.showsSummary && canInviteMember(group.role) && (
                <JoinCodeRow groupId={group.id} />
              )}
              <Filter {...list} />
            </>
          }
          ListEmptyComponent={
            query ? (
              <NoMatch what={list.likeMe ? 'member like you' : 'member'} />
            ) : (
              <NoSharedInterests {...list} />
            )
          }
        />
      </QueryBoundary>
      <MemberCard {...cardProps} />
      <ExitSheets {...list} group={group} />
    </Screen>
  );
}

function Filter({ request, rows, likeMe, setLikeMe }: MemberListing) {
  const total = request.data?.length ?? 0;
  return (
    <View className="flex-row items-center justify-between gap-2 px-4 pt-1">
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        tone="foregroundPrimary"
        className="shrink"
      >
        {rows.length < total && `${rows.length} of `}
        {formatCount(total, 'member')}
      </Text>
      {(total > 1 || likeMe) && (
        <Chip
          label="Like me"
          icon="interests"
          selected={likeMe}
          onPress={() => setLikeMe(!likeMe)}
        />
      )}
    </View>
  );
}

function NoSharedInterests({ pickInterests }: MemberListing) {
  return (
    <EmptyState
      icon="interests"
      title="No shared interests yet"
      message="Members show here when they have an interest that you picked too."
    >
      <Button label="Pick interests" onPress={pickInterests} />
    </EmptyState>
  );
}
