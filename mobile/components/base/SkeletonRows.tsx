import { View } from 'react-native';

export function SkeletonRows({ count = 6 }: { count?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="shrink overflow-hidden">
      {Array.from({ length: count }, (_, row) => (
        <View
          key={row}
          className="h-[72px] flex-row items-center gap-3 px-4"
          style={{ opacity: 1 - row / (count + 1) }}
        >
          <View className="size-12 rounded-full bg-surfaceMuted" />
          <View className="flex-1 gap-2.5">
            <View className={`h-3.5 rounded-full bg-surfaceMuted ${row % 2 ? 'w-2/5' : 'w-1/2'}`} />
            <View className={`h-3 rounded-full bg-surfaceMuted ${row % 2 ? 'w-4/5' : 'w-2/3'}`} />
          </View>
        </View>
      ))}
    </View>
  );
}
