import { normalizeLine } from '@farhail/protocol';
import { View } from 'react-native';
import type { GroupSearchResult } from '../../hooks/useFindGroups/useJoining';
import { formatLocality, isLively, formatLastTalk } from '../../utils/groupLabels';
import { formatSharedTags } from '../../utils/interests';
import { formatCount, joinWithSeparator, joinAccessibilityLabel } from '../../utils/textFormat';
import { Avatar, InlineError, Icon, Button, Text, BasePressable } from '../base';
import { TagList } from '../profile';
import { JOIN_STATUS_LABELS } from './joinStatusLabels';

interface Props {
  group: GroupSearchResult;
  /** Why the group is listed. */
  reasons: string[];
  now: number;
  onPreview: (id: string) => void;
  onJoinOrOpen: (group: GroupSearchResult) => void;
}

/** Not a plain `Row`: on a small phone, the description and tags need the space under the button. */
export function GroupResultRow({ group, reasons, now, onPreview, onJoinOrOpen }: Props) {
  const { id, name, description, tags, sharedTags, standing, failure } = group;
  const { label, disabledReason } = JOIN_STATUS_LABELS[standing];
  const size = formatCount(group.memberCount, 'member');
  const lastTalk = formatLastTalk(group, now);
  const locality = formatLocality(group);
  return (
    <View>
      <BasePressable
        aria-label={joinAccessibilityLabel(
          name,
          size,
          lastTalk,
          locality,
          ...reasons,
          formatSharedTags(sharedTags),
        )}
        onPress={() => onPreview(id)}
        className="flex-row items-start gap-3 px-4 py-2.5 active:bg-surfaceMuted"
      >
        <Avatar isGroup name={name} />
        <View className="flex-1 gap-1">
          <View className={`min-h-11 justify-center ${disabledReason ? 'pr-24' : 'pr-[76px]'}`}>
            <Text variant="rowTitle" numberOfLines={2} className="text-left">
              {name}
            </Text>
            <View className="flex-row flex-wrap gap-x-2">
              <Text variant="caption" tone="foregroundMuted">
                {size}
              </Text>
              <Text
                variant="tag"
                tone={isLively(group, now) ? 'foregroundSuccess' : 'foregroundMuted'}
              >
                {lastTalk}
              </Text>
            </View>
          </View>
          {!!locality && (
            <View className="flex-row items-center gap-1">
              <Icon name={group.area ? 'place' : 'language'} size={14} tone="foregroundMuted" />
              <Text
                variant="caption"
                tone="foregroundMuted"
                numberOfLines={1}
                className="shrink text-left"
              >
                {locality}
              </Text>
            </View>
          )}
          {!!description && (
            <Text variant="second" numberOfLines={2} className="text-left">
              {normalizeLine(description)}
            </Text>
          )}
          <TagList tags={tags} shared={sharedTags} fillTo={3} />
          <Text variant="caption" tone="foregroundPrimary" className="text-left">
            {joinWithSeparator(...reasons)}
          </Text>
        </View>
      </BasePressable>
      <Button
        label={label}
        aria-label={`${label} ${name}`}
        size="row"
        kind={standing === 'open' ? 'main' : 'second'}
        busy={group.isJoining}
        disabled={!!disabledReason}
        onPress={() => onJoinOrOpen(group)}
        className="absolute right-4 top-3"
      />
      <InlineError
        message={failure && (disabledReason ?? failure)}
        className="pb-2 pl-[76px] pr-4"
      />
    </View>
  );
}
