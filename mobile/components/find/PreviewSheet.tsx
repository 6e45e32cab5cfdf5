import { useState } from 'react';
import { View } from 'react-native';
import type { Finder } from '../../hooks/useFindGroups';
import type { FoundGroup } from '../../hooks/useFindGroups/useJoining';
import { usePreview } from '../../hooks/useFindGroups/usePreview';
import { lastTalkOf } from '../../utils/groupWords';
import { counted, dotted } from '../../utils/words';
import { ErrorLine, Icon, Pill, Sheet, Text } from '../base';
import { Portrait } from '../profile';
import { STANDINGS } from './standings';

export function PreviewSheet({ preview: { chosen, close }, ...finder }: Finder) {
  return (
    <Sheet
      untitled
      open={!!chosen}
      onClose={close}
      title={chosen?.name ?? ''}
      footer={
        <View className="gap-2 px-6">
          {chosen && <JoinAction listed={chosen} enter={finder.enter} />}
        </View>
      }
    >
      {chosen && <Preview {...finder} listed={chosen} />}
    </Sheet>
  );
}

function Preview({
  listed,
  interests,
  now,
}: Pick<Finder, 'interests' | 'now'> & { listed: FoundGroup }) {
  const { group, likeMindedCount, isPending } = usePreview(listed);
  const { name, description, tags, sharedTags } = group;
  return (
    <View className="gap-4">
      <Portrait
        isGroup
        name={name}
        byline={dotted(counted(group.memberCount, 'member'), lastTalkOf(group, now))}
        description={description}
        tags={tags}
        shared={sharedTags}
      />
      {interests.length > 0 && (
        <View className="mx-6 flex-row items-center gap-3 rounded-[18px] bg-mine px-4 py-3">
          <Icon name="interests" tone="inkBlue" />
          <View className="flex-1">
            <Text variant="label">
              {sharedTags.length
                ? counted(sharedTags.length, 'shared interest')
                : 'Something new for you'}
            </Text>
            {isPending && <View className="my-1 h-3 w-4/5 rounded-full bg-mineEdge opacity-40" />}
            {likeMindedCount !== undefined && (
              <Text variant="second" tone="inkSoft">
                {likeMindedCount
                  ? counted(likeMindedCount, 'member shares', 'members share')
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

function JoinAction({ listed, enter }: Pick<Finder, 'enter'> & { listed: FoundGroup }) {
  const { group } = usePreview(listed);
  const [hasTriedToJoin, setTriedToJoin] = useState(listed.isJoining);
  const { label, whyNot } = STANDINGS[group.standing];
  const failure = hasTriedToJoin ? group.failure : null;

  function enterGroup() {
    setTriedToJoin(true);
    enter(group);
  }

  return (
    <>
      <ErrorLine message={whyNot ?? failure} className="py-1" />
      {!whyNot && <Pill label={label} busy={group.isJoining} onPress={enterGroup} />}
    </>
  );
}
