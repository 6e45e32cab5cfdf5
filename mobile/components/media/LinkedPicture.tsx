import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { MediaLink } from '../../hooks/useMediaLink';

interface Props extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'allowDownscaling'> {
  link: MediaLink;
  /** Without one it is decoration. */
  label?: string;
}

/** Fills its parent. */
export function LinkedPicture({ link: { uri, attempt, onFailure }, label = '', ...rest }: Props) {
  if (!uri) return null;
  return (
    <Image
      key={attempt}
      accessible={!!label}
      accessibilityLabel={label}
      // A renewed link has a new signature, and the same picture.
      source={{ uri, cacheKey: uri.split('?')[0] }}
      draggable={false}
      onError={onFailure}
      style={StyleSheet.absoluteFill}
      {...rest}
    />
  );
}
