import { getUserErrorMessage } from '@farhail/core';
import { Children, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Button } from './Button';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 680;
const MAX_SHORT_WINDOW_ACTION_COUNT = 3;

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  const { height } = useWindowDimensions();
  const hasRoomForIcon =
    height >= SHORT_WINDOW_HEIGHT || Children.count(children) <= MAX_SHORT_WINDOW_ACTION_COUNT;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-4"
    >
      {hasRoomForIcon && (
        <View className="mb-4 size-20 items-center justify-center rounded-full bg-primaryContainer">
          <Icon name={icon} size={40} tone="foregroundPrimary" />
        </View>
      )}
      <Text role="heading" variant="title" className="max-w-full text-center">
        {title}
      </Text>
      <Text variant="second" tone="foregroundMuted" className="w-full max-w-80 pt-1.5 text-center">
        {message}
      </Text>
      {children && <View className="w-full max-w-80 gap-2.5 pt-6">{children}</View>}
    </ScrollView>
  );
}

export function ErrorState({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}) {
  return (
    <EmptyState icon="cloud-off" title={title} message={getUserErrorMessage(error)}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
