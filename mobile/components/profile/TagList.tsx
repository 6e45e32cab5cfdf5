import type { InterestTag } from '@farhail/protocol';
import { View } from 'react-native';
import { INTEREST_ICONS } from '../../constants/interests';
import { mineFirst, tagLabel } from '../../utils/interests';
import { Badge } from '../base';

const TAGS_IN_A_ROW = 2;

interface Props {
  tags: InterestTag[];
  /** Those the user has too. They come first, in blue and with a tick. */
  shared: InterestTag[];
  /** A card has room for every tag. A row shows the shared ones, and counts what else does not fit. */
  onCard?: boolean;
}

export function TagList({ tags, shared, onCard }: Props) {
  if (!tags.length) return null;
  const room = onCard ? tags.length : Math.max(shared.length, TAGS_IN_A_ROW);
  return (
    <View className={`flex-row flex-wrap ${onCard ? 'justify-center gap-1.5' : 'gap-1 py-0.5'}`}>
      {mineFirst(tags, shared)
        .slice(0, room)
        .map((tag) =>
          shared.includes(tag) ? (
            <Badge key={tag} value={tagLabel(tag)} kind="tinted" icon="check" />
          ) : (
            <Badge
              key={tag}
              value={tagLabel(tag)}
              kind="quiet"
              icon={onCard ? INTEREST_ICONS[tag] : undefined}
            />
          ),
        )}
      {tags.length > room && <Badge value={`+${tags.length - room}`} kind="quiet" />}
    </View>
  );
}
