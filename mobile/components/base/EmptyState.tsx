import { getUserErrorMessage } from '@farhail/core';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The next steps, as pills. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-4"
    >
      <View className="size-20 items-center justify-center rounded-full bg-mine">
        <Icon name={icon} size={40} tone="inkBlue" />
      </View>
      <Text role="heading" variant="title" className="max-w-full pt-4 text-center">
        {title}
      </Text>
      <Text variant="second" tone="inkSoft" className="w-full max-w-80 pt-1.5 text-center">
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
      <Pill label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
