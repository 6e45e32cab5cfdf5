import { View } from 'react-native';
import { SegmentedControl, Text } from '../base';

const LABEL = 'Who can join';
const OPTIONS = [
  { value: false, label: 'Private', icon: 'lock' },
  { value: true, label: 'Public', icon: 'public' },
] as const;

interface Props {
  isPublic: boolean;
  onChange: (isPublic: boolean) => void;
  /** Whether the group has messages from while it was private, which self-joined members cannot see. */
  hasPrivatePast: boolean;
}

export function VisibilityField({ isPublic, onChange, hasPrivatePast }: Props) {
  const publicHint = `Anyone can find this group, join it and hear ${hasPrivatePast ? 'what is said from now on' : 'its history'}.`;
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        {LABEL}
      </Text>
      <SegmentedControl label={LABEL} options={OPTIONS} value={isPublic} onChange={onChange} />
      <Text variant="second" tone="foregroundMuted" className="min-h-10">
        {isPublic
          ? publicHint
          : 'People need an invitation or a join code. The group never shows in Find groups.'}
      </Text>
    </View>
  );
}
