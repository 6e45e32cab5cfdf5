import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import type { Tone } from './Text';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** Decoration: the control or text beside it carries the name. */
export function Icon({
  name,
  size = 24,
  tone = 'foreground',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

/** Without a label it is decoration, as inside a busy button. */
export function Spinner({ tone = 'foregroundMuted', label }: { tone?: Tone; label?: string }) {
  return <ActivityIndicator aria-hidden={!label} aria-label={label} color={usePalette()[tone]} />;
}
