import type { InterestTag } from '@farhail/protocol';
import { View } from 'react-native';
import { INTEREST_ICONS } from '../../constants/interests';
import { sortOwnTagsFirst, formatTagLabel } from '../../utils/interests';
import { Badge } from '../base';

interface Props {
  tags: InterestTag[];
  /** Those the user has too. They all show, first, in blue and with a tick. */
  shared: InterestTag[];
  /** Every tag, centred and with its icon. */
  onCard?: boolean;
  /** Other tags follow until there are this many. */
  fillTo?: number;
}

export function TagList({ tags, shared, onCard, fillTo = onCard ? tags.length : 2 }: Props) {
  if (!tags.length) return null;
  const shown = sortOwnTagsFirst(tags, shared).slice(0, Math.max(shared.length, fillTo));
  return (
    <View className={`flex-row flex-wrap ${onCard ? 'justify-center gap-1.5' : 'gap-1 py-0.5'}`}>
      {shown.map((tag) =>
        shared.includes(tag) ? (
          <Badge key={tag} value={formatTagLabel(tag)} kind="tinted" icon="check" />
        ) : (
          <Badge
            key={tag}
            value={formatTagLabel(tag)}
            kind="quiet"
            icon={onCard ? INTEREST_ICONS[tag] : undefined}
          />
        ),
      )}
    </View>
  );
}
