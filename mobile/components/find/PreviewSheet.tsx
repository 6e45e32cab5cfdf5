import { useState } from 'react';
import { View } from 'react-native';
import { useReportSheet } from '../../context/reporting';
import type { GroupSearchState } from '../../hooks/useFindGroups';
import type { GroupSearchResult } from '../../hooks/useFindGroups/useJoining';
import { usePreview } from '../../hooks/useFindGroups/usePreview';
import { formatLastTalk, formatLocality } from '../../utils/groupLabels';
import { formatCount, joinWithSeparator } from '../../utils/textFormat';
import { InlineError, Icon, IconButton, Button, Sheet, Text } from '../base';
import { CardHeader } from '../profile';
import { JOIN_STATUS_LABELS } from './joinStatusLabels';

export function PreviewSheet({ preview: { selected, close }, ...searchState }: GroupSearchState) {
  const openReportSheet = useReportSheet();

  function reportGroup({ id, name }: GroupSearchResult) {
    close();
    openReportSheet({ name, target: { conversationId: id } });
  }

  return (
    <Sheet
      untitled
      open={!!selected}
      onClose={close}
      title={selected?.name ?? ''}
      footer={
        <View className="gap-2 px-6">
          {selected && <JoinAction listing={selected} joinOrOpen={searchState.joinOrOpen} />}
        </View>
      }
    >
      {selected && <Preview {...searchState} listing={selected} />}
      {selected && (
        <View className="absolute right-2 top-0">
          <IconButton
            icon="outlined-flag"
            label="Report group"
            onPress={() => reportGroup(selected)}
          />
        </View>
      )}
    </Sheet>
  );
}

function Preview({
  listing,
  interests,
  now,
}: Pick<GroupSearchState, 'interests' | 'now'> & { listing: GroupSearchResult }) {
  const { group, likeMindedCount, isPending } = usePreview(listing);
  const { name, description, tags, sharedTags } = group;
  return (
    <View className="gap-4">
      <CardHeader
        isGroup
        name={name}
        subtitle={joinWithSeparator(
          formatCount(group.memberCount, 'member'),
          formatLastTalk(group, now),
          formatLocality(group),
        )}
        description={description}
        tags={tags}
        shared={sharedTags}
      />
      {interests.length > 0 && (
        <View className="mx-6 flex-row items-center gap-3 rounded-[18px] bg-primaryContainer px-4 py-3">
          <Icon name="interests" tone="foregroundPrimary" />
          <View className="flex-1">
            <Text variant="label">
              {sharedTags.length
                ? formatCount(sharedTags.length, 'shared interest')
                : 'Something new for you'}
            </Text>
            {isPending && (
              <View className="my-1 h-3 w-4/5 rounded-full bg-primaryOutline opacity-40" />
            )}
            {likeMindedCount !== undefined && (
              <Text variant="second" tone="foregroundMuted">
                {likeMindedCount
                  ? formatCount(likeMindedCount, 'member shares', 'members share')
                  : 'No member shares'}{' '}
                an interest with you
              </Text>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

function JoinAction({
  listing,
  joinOrOpen,
}: Pick<GroupSearchState, 'joinOrOpen'> & { listing: GroupSearchResult }) {
  const { group } = usePreview(listing);
  const [hasTriedToJoin, setTriedToJoin] = useState(listing.isJoining);
  const { label, disabledReason } = JOIN_STATUS_LABELS[group.standing];
  const failure = hasTriedToJoin ? group.failure : null;

  function handleJoinPress() {
    setTriedToJoin(true);
    joinOrOpen(group);
  }

  return (
    <>
      <InlineError message={disabledReason ?? failure} className="py-1" />
      {!disabledReason && <Button label={label} busy={group.isJoining} onPress={handleJoinPress} />}
    </>
  );
}
