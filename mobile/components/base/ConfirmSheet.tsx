import { View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { ErrorLine } from './ErrorLine';
import { Pill } from './Pill';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  /** What will happen. */
  message: string;
  confirmLabel: string;
  kind?: 'danger' | 'main';
  /** The sheet closes when this has succeeded. A failure is shown in it. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({ open, title, ...question }: Props) {
  return (
    <Sheet open={open} onClose={question.onClose} title={title}>
      <Question {...question} />
    </Sheet>
  );
}

function Question({
  message,
  confirmLabel,
  kind = 'danger',
  onConfirm,
  onClose,
}: Omit<Props, 'open' | 'title'>) {
  const { attempt, failure } = useAttempt();
  const confirm = () =>
    attempt(async () => {
      await onConfirm();
      onClose();
    });

  return (
    <View className="gap-3 px-6">
      <Text tone="inkSoft" className="pb-2 text-center">
        {message}
      </Text>
      <ErrorLine message={failure} />
      <Pill label={confirmLabel} kind={kind} onPress={confirm} />
      <Pill label="Cancel" kind="second" onPress={onClose} />
    </View>
  );
}
