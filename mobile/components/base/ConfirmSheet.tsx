import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useInlineError } from '../../hooks/useInlineError';
import { showToast } from '../../utils/toasts';
import { InlineError } from './InlineError';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  /** What will happen. */
  message: string;
  /** Options, shown under `message`. */
  children?: ReactNode;
  confirmLabel: string;
  kind?: 'danger' | 'main';
  /** The sheet closes when this has succeeded. A failure is shown in it. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({ open, title, onConfirm, onClose, ...contentProps }: Props) {
  const [isPending, setPending] = useState(false);

  async function confirm() {
    setPending(true);
    try {
      await onConfirm();
      onClose();
    } finally {
      setPending(false);
    }
  }

  function dismiss() {
    if (isPending) showToast('It’s too late to cancel: that is already being done.');
    setPending(false);
    onClose();
  }

  return (
    <Sheet open={open} onClose={dismiss} title={title} ignoresOutsideTap={isPending}>
      <ConfirmContent
        {...contentProps}
        isPending={isPending}
        onConfirm={confirm}
        onClose={onClose}
      />
    </Sheet>
  );
}

function ConfirmContent({
  message,
  children,
  confirmLabel,
  kind = 'danger',
  onConfirm,
  onClose,
  isPending,
}: Omit<Props, 'open' | 'title'> & { isPending: boolean }) {
  const { attempt, failure } = useInlineError();
  return (
    <View className="gap-3 px-6">
      <Text tone="foregroundMuted" className="pb-2 text-center">
        {message}
      </Text>
      {children}
      <InlineError message={failure} />
      <Button label={confirmLabel} kind={kind} onPress={() => attempt(onConfirm)} />
      <Button label="Cancel" kind="second" disabled={isPending} onPress={onClose} />
    </View>
  );
}
