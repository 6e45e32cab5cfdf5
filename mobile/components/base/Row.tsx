import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { CircleIcon } from './Avatar';
import { Spinner, type IconName } from './Icon';
import { Text } from './Text';
import { BasePressable } from './BasePressable';

export interface RowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  /** How many lines the detail may take; 0 for all it needs, as it has without an avatar. */
  detailLines?: number;
  /** An avatar. A row that has an `icon` instead is lower. */
  leading?: ReactNode;
  icon?: IconName;
  danger?: boolean;
  /** More lines under the detail. */
  children?: ReactNode;
  /** Content at the right, inside the row's touch target. */
  trailing?: ReactNode;
  /** Controls at the right, which lie beside the row's target and never inside it. */
  actions?: ReactNode;
  /** If it returns a promise, the row is busy until that settles and toasts a rejection. */
  onPress?: () => unknown;
  onLongPress?: () => void;
}

export function Row({
  title,
  detail,
  leading,
  detailLines = leading ? 1 : 0,
  icon,
  danger,
  children,
  trailing,
  actions,
  onPress,
  ...rest
}: RowProps) {
  const { run, busy } = useAction(onPress);
  const shape = `flex-row items-center gap-3 py-2 pl-4 ${leading ? 'min-h-[72px]' : 'min-h-[60px]'} ${actions ? 'pr-2' : 'pr-4'}`;
  const content = (
    <View className={shape}>
      {leading}
      {icon && <CircleIcon icon={icon} tone={danger ? 'foregroundError' : 'foregroundPrimary'} />}
      <View className="flex-1 gap-0.5">
        <Text
          variant="rowTitle"
          tone={danger ? 'foregroundError' : 'foreground'}
          numberOfLines={leading ? 1 : 2}
          ellipsizeMode={leading ? 'middle' : 'tail'}
          className="text-left"
        >
          {title}
        </Text>
        {!!detail && (
          <Text
            variant="second"
            tone="foregroundMuted"
            numberOfLines={detailLines || undefined}
            className="text-left"
          >
            {detail}
          </Text>
        )}
        {children}
      </View>
      {busy ? <Spinner /> : trailing}
    </View>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <BasePressable
          aria-busy={busy}
          onPress={() => run()}
          className="flex-1 active:bg-surfaceMuted"
          {...rest}
        >
          {content}
        </BasePressable>
      ) : (
        <View className="flex-1">{content}</View>
      )}
      {actions && <View className="flex-row items-center gap-2 pr-4">{actions}</View>}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone="foregroundPrimary"
      className="px-4 pb-1 pt-4"
    >
      {children}
    </Text>
  );
}
