import { View } from 'react-native';
import type { Fit } from '../../hooks/useTalk';
import { StripSkeleton } from './MemberStrip';

export function TalkSkeleton({ fit }: { fit: Fit }) {
  return (
    <View className="flex-1" style={{ paddingTop: fit.foot / 3, paddingBottom: fit.foot }}>
      <StripSkeleton size={fit.face} />
      <View className="mx-4 h-[126px] rounded-[20px] bg-tile" />
      <View className="flex-1 items-center justify-end pb-11">
        <View className="rounded-full bg-quiet" style={{ width: fit.button, height: fit.button }} />
      </View>
    </View>
  );
}
