import type { InterestTag } from '@farhail/protocol';
import { View } from 'react-native';
import { Avatar, Text } from '../base';
import { TagList } from './TagList';

interface Props {
  name: string;
  avatarUrl?: string | null;
  isGroup?: boolean;
  byline: string;
  description?: string | null;
  tags: InterestTag[];
  shared: InterestTag[];
}

/** The head of a person's or a group's card. */
export function Portrait({ name, avatarUrl, isGroup, byline, description, tags, shared }: Props) {
  return (
    <View className="gap-3 px-6">
      <View className="items-center">
        <Avatar name={name} url={avatarUrl} isGroup={isGroup} size={56} />
      </View>
      <View className="gap-0.5">
        <Text role="heading" variant="title" className="text-center">
          {name}
        </Text>
        {!!byline && (
          <Text variant="second" tone="inkSoft" className="text-center">
            {byline}
          </Text>
        )}
      </View>
      {!!description && <Text className="text-center">{description}</Text>}
      <TagList onCard tags={tags} shared={shared} />
    </View>
  );
}
