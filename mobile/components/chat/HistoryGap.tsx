import { View } from 'react-native';
import { useOffline } from '../../hooks/useOffline';
import { InlineError, Button, Spinner, Text } from '../base';

interface Props {
  status: 'idle' | 'loading' | 'failed';
  onLoad: () => void;
}

/** Marks messages that are not on the phone, between two that are. */
export function HistoryGap(props: Props) {
  return (
    <View className="mx-3 mb-3 min-h-14 items-center justify-center rounded-2xl border border-dashed border-divider px-3">
      <GapContent {...props} />
    </View>
  );
}

function GapContent({ status, onLoad }: Props) {
  const isOffline = useOffline();
  if (isOffline) {
    return (
      <Text variant="caption" tone="foregroundMuted" className="text-center">
        Messages in between load when you’re connected.
      </Text>
    );
  }
  if (status === 'loading') return <Spinner label="Loading messages in between" />;
  if (status === 'failed')
    return (
      <View className="self-stretch">
        <InlineError message="These messages didn’t load." onRetry={onLoad} />
      </View>
    );
  return <Button label="Show messages in between" kind="link" size="row" onPress={onLoad} />;
}
