import type { InterestTag } from '@farhail/protocol';
import { View } from 'react-native';
import { Avatar, Text } from '../base';
import { TagList } from './TagList';

interface Props {
  name: string;
  avatarUrl?: string | null;
  isGroup?: boolean;
  subtitle: string;
  description?: string | null;
  tags: InterestTag[];
  shared: InterestTag[];
}

/** The header of a person's or a group's card. */
export function CardHeader({
  name,
  avatarUrl,
  isGroup,
  subtitle,
  description,
  tags,
  shared,
}: Props) {
  return (
    <View className="gap-3 px-6">
      <View className="items-center">
        <Avatar name={name} url={avatarUrl} isGroup={isGroup} size={56} />
      </View>
      <View className="gap-0.5">
        <Text role="heading" variant="title" className="text-center">
          {name}
        </Text>
        {!!subtitle && (
          <Text variant="second" tone="foregroundMuted" className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      {!!description && <Text className="text-center">{description}</Text>}
      <TagList onCard tags={tags} shared={shared} />
    </View>
  );
}
