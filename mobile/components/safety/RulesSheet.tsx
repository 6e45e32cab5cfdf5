import { View } from 'react-native';
import { useInlineError } from '../../hooks/useInlineError';
import { InlineError, Button, Sheet, Text } from '../base';
import { CommunityRules } from './CommunityRules';

interface Props {
  open: boolean;
  onAccept: () => Promise<void>;
  onClose: () => void;
}

export function RulesSheet({ open, onAccept, onClose }: Props) {
  return (
    <Sheet
      title="Community rules"
      open={open}
      onClose={onClose}
      footer={<RulesActions onAccept={onAccept} onClose={onClose} />}
    >
      <View className="gap-4 px-6">
        <Text variant="second" tone="foregroundMuted" className="text-center">
          Anyone can join a public group, so everyone in one agrees to these.
        </Text>
        <CommunityRules />
      </View>
    </Sheet>
  );
}

function RulesActions({ onAccept, onClose }: Omit<Props, 'open'>) {
  const { attempt, failure } = useInlineError();
  return (
    <View className="gap-2 px-6">
      <InlineError message={failure} />
      <View className="flex-row gap-3">
        <Button label="Not now" kind="second" onPress={onClose} className="flex-1" />
        <Button label="I agree" onPress={() => attempt(onAccept)} className="flex-1" />
      </View>
    </View>
  );
}
