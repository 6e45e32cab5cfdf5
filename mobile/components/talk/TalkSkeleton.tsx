import { View } from 'react-native';
import type { TalkLayout } from '../../hooks/useTalk';
import { StripSkeleton } from './MemberStrip';

export function TalkSkeleton({ layout }: { layout: TalkLayout }) {
  return (
    <View
      className="flex-1"
      style={{ paddingTop: layout.bottomPadding / 3, paddingBottom: layout.bottomPadding }}
    >
      <StripSkeleton size={layout.avatarSize} />
      <View className="mx-4 h-[126px] rounded-[20px] bg-surfaceCard" />
      <View className="flex-1 items-center justify-end pb-11">
        <View
          className="rounded-full bg-surfaceMuted"
          style={{ width: layout.buttonSize, height: layout.buttonSize }}
        />
      </View>
    </View>
  );
}
