import { useEffect } from 'react';
import { View } from 'react-native';
import { announce } from '../../utils/announce';
import { Icon } from './Icon';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  message: string | null | undefined;
  onRetry?: () => unknown;
  className?: string;
}

/** An error beside content that stays. Without a message it draws nothing. */
export function InlineError({ message, onRetry, className = '' }: Props) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  if (!message) return null;
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <Icon name="error-outline" size={18} tone="foregroundError" />
      <Text role="alert" variant="second" tone="foregroundError" className="flex-1">
        {message}
      </Text>
      {onRetry && <Button label="Retry" kind="second" size="row" onPress={onRetry} />}
    </View>
  );
}
