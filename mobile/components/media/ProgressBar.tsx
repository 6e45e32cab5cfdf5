import { View } from 'react-native';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 w-full overflow-hidden rounded-full"
    >
      <View className="absolute inset-0 bg-foregroundPrimary opacity-20" />
      <View className="h-full rounded-full bg-foregroundPrimary" style={{ width: `${percent}%` }} />
    </View>
  );
}
