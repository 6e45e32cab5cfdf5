import { useAction } from '../../hooks/useAction';
import { Icon, Spinner, type IconName } from './Icon';
import type { Tone } from './Text';
import { BasePressable } from './BasePressable';

interface Props {
  icon: IconName;
  label: string;
  /** If it returns a promise, the button is busy until that settles and toasts a rejection. */
  onPress: () => unknown;
  tone?: Tone;
  /** Draws a filled circle, for the main action. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'foreground', filled, disabled }: Props) {
  const { run, busy } = useAction(onPress);
  const iconTone = filled ? 'white' : tone;
  return (
    <BasePressable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => run()}
      className={`items-center justify-center rounded-full ${filled ? 'bg-fillPrimary' : ''} ${disabled ? 'opacity-40' : ''}`}
    >
      {busy ? <Spinner tone={iconTone} /> : <Icon name={icon} tone={iconTone} />}
    </BasePressable>
  );
}
