import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { Icon, Spinner, type IconName } from './Icon';
import { Text } from './Text';
import { BasePressable } from './BasePressable';

const KINDS = {
  main: { backgroundClass: 'bg-fillPrimary', tone: 'white' },
  second: { backgroundClass: 'bg-surfaceMuted', tone: 'foreground' },
  danger: { backgroundClass: 'bg-fillError', tone: 'white' },
  link: { backgroundClass: '', tone: 'foregroundPrimary' },
} as const;

const SIZES = {
  main: { shapeClass: 'min-h-[52px] px-6 py-2', variant: 'rowTitle', icon: 22 },
  row: { shapeClass: 'min-h-9 px-3.5 py-1', variant: 'label', icon: 18 },
} as const;

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button is busy until that settles and toasts a rejection. */
  onPress?: () => unknown;
  kind?: keyof typeof KINDS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, such as "Join Hill Walkers". */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  size = 'main',
  icon,
  disabled,
  className = '',
  ...props
}: ButtonProps) {
  const action = useAction(onPress);
  const busy = props.busy || action.busy;
  const backgroundClass =
    disabled && kind !== 'link' ? 'bg-surfaceMuted' : KINDS[kind].backgroundClass;
  const tone = disabled ? 'foregroundMuted' : KINDS[kind].tone;
  return (
    <BasePressable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || action.run()}
      className={`justify-center rounded-full ${className}`}
    >
      <View className={`justify-center rounded-full ${SIZES[size].shapeClass} ${backgroundClass}`}>
        <View className={`flex-row items-center justify-center gap-1.5 ${busy ? 'opacity-0' : ''}`}>
          {icon && <Icon name={icon} size={SIZES[size].icon} tone={tone} />}
          <Text
            variant={SIZES[size].variant}
            tone={tone}
            tight={size === 'row'}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
        {busy && (
          <View className="absolute inset-0 items-center justify-center">
            <Spinner tone={tone} />
          </View>
        )}
      </View>
    </BasePressable>
  );
}
