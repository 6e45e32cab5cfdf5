import { Switch, View } from 'react-native';
import { useOptimisticToggle } from '../../hooks/useOptimisticToggle';
import { usePalette } from '../../hooks/usePalette';
import { Row, type RowProps } from './Row';
import { useIsTapGuarded } from './TapGuard';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'leading' | 'aria-label'> {
  value: boolean;
  /** If it returns a promise, the switch shows the new value meanwhile and toasts a rejection. */
  onChange: (value: boolean) => unknown;
}

/** A row with the platform's switch. A tap anywhere toggles it, and a screen reader sees one control. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const { isOn, toggle } = useOptimisticToggle(value, onChange);
  const palette = usePalette();
  const isTapGuarded = useIsTapGuarded();
  return (
    <Row
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.detail}
      aria-checked={isOn}
      detailLines={0}
      onPress={toggle}
      trailing={
        // A disabled `Switch` is dimmed, which would flicker.
        <View aria-hidden pointerEvents={isTapGuarded ? 'none' : 'auto'}>
          <Switch
            value={isOn}
            onValueChange={toggle}
            trackColor={{ false: palette.foregroundMuted, true: palette.fillPrimary }}
            ios_backgroundColor={palette.foregroundMuted}
            thumbColor={palette.white}
          />
        </View>
      }
      {...row}
    />
  );
}
