import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { MediaLink } from '../../hooks/useMediaLink';
import { usePalette } from '../../hooks/usePalette';

interface Props extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'allowDownscaling'> {
  link: MediaLink;
  /** Without one it is decoration. */
  label?: string;
}

/** Fills its parent. */
export function LinkedPicture({ link: { uri, attempt, onFailure }, label = '', ...rest }: Props) {
  const { white } = usePalette();
  if (!uri) return null;
  // A renewed link has a new signature, and the same picture.
  const cacheKey = uri.split('?')[0];
  // Only a see-through picture is stored as PNG. Most are drawn for paper, and get lost on black.
  const backgroundColor = cacheKey?.endsWith('.png') ? white : undefined;
  return (
    <Image
      key={attempt}
      accessible={!!label}
      accessibilityLabel={label}
      source={{ uri, cacheKey }}
      draggable={false}
      onError={onFailure}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
      {...rest}
    />
  );
}
