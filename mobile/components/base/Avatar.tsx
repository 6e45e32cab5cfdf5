import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { pickMonogramColor } from '../../utils/avatarColor';
import { getMonogram } from '../../utils/monogram';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';

interface Props {
  name: string;
  /** A link from the server, or a local file. */
  url?: string | null;
  size?: number;
  /** A group is a rounded square, and a person is a circle. */
  isGroup?: boolean;
}

/** The initials show while the photo loads and if it fails, but never behind a transparent one. */
export function Avatar({ name, url, size = 48, isGroup }: Props) {
  const { api } = useClientSession();
  // A link's signature changes each time it is issued, and the picture does not.
  const cacheKey = url?.split('?')[0];
  const [loadedKey, setLoadedKey] = useState<string>();
  const hasPhoto = !!cacheKey && cacheKey === loadedKey;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size * (isGroup ? 0.28 : 0.5),
        backgroundColor: hasPhoto ? 'white' : pickMonogramColor(name),
      }}
    >
      <Text
        allowFontScaling={false}
        className="font-bold text-white"
        style={{ fontSize: Math.round(size * 0.36) }}
      >
        {!hasPhoto && getMonogram(name)}
      </Text>
      {!!url && (
        <Image
          alt=""
          accessibilityLabel=""
          source={{ uri: url.startsWith('/') ? api.resolveUrl(url) : url, cacheKey }}
          recyclingKey={cacheKey}
          onLoad={() => setLoadedKey(cacheKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Replaces the avatar in a row that represents an action or a setting. */
export function CircleIcon({
  icon,
  tone = 'foregroundPrimary',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View
      className={`items-center justify-center rounded-full ${tone === 'foregroundPrimary' ? 'bg-primaryContainer' : 'bg-surfaceMuted'}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={22} tone={tone} />
    </View>
  );
}
