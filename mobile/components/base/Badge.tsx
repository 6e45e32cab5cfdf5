import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  red: { backgroundClass: 'bg-fillError', tone: 'white' },
  blue: { backgroundClass: 'bg-fillPrimary', tone: 'white' },
  tinted: { backgroundClass: 'bg-primaryContainer', tone: 'foregroundPrimary' },
  quiet: { backgroundClass: 'bg-surfaceMuted', tone: 'foregroundMuted' },
} as const;

const HIGHEST_COUNT = 99;

interface Props {
  /** A count, of which zero draws nothing, or a word such as a role or a tag. */
  value: number | string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Ignores the system's font size, for a badge that would cover the icon it lies on. */
  fixed?: boolean;
}

export function Badge({ value, kind = 'red', icon, fixed }: Props) {
  if (!value) return null;
  const { backgroundClass, tone } = KINDS[kind];
  const isCount = typeof value === 'number';
  return (
    <View
      className={`min-w-5 flex-row items-center justify-center gap-1 rounded-full py-0.5 ${isCount ? 'px-1.5' : 'px-2'} ${backgroundClass}`}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="tag" tone={tone} tight allowFontScaling={!fixed}>
        {isCount && value > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : value}
      </Text>
    </View>
  );
}
