import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Avatar } from '../base';

interface Props extends ComponentProps<typeof Avatar> {
  isOnline: boolean;
}

/** An avatar with an online dot. The dot is decoration, so the row's label must say "online". */
export function PresenceAvatar({ isOnline, ...avatarProps }: Props) {
  return (
    <View>
      <Avatar {...avatarProps} />
      {isOnline && (
        <View className="absolute -bottom-px -right-px h-4 w-4 rounded-full border-2 border-surfaceBase bg-fillSuccess" />
      )}
    </View>
  );
}
