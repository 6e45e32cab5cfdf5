import { INTEREST_TAGS, MAX_TAGS, type InterestTag } from '@farhail/protocol';
import { memo } from 'react';
import { INTEREST_ICONS } from '../../constants/interests';
import { mineFirst, tagLabel } from '../../utils/interests';
import { toggled } from '../../utils/lists';
import { Chip } from '../base';

interface Props {
  value: InterestTag[];
  onChange: (tags: InterestTag[]) => void;
  /** Tags that lead the list. */
  first?: InterestTag[];
}

/** A chip for every interest, for the parent to lay out. At the limit, the rest are disabled. */
export const InterestChips = memo(function InterestChips({ value, onChange, first = [] }: Props) {
  return mineFirst(INTEREST_TAGS, first).map((tag) => (
    <Chip
      key={tag}
      label={tagLabel(tag)}
      icon={INTEREST_ICONS[tag]}
      chosen={value.includes(tag)}
      disabled={value.length >= MAX_TAGS && !value.includes(tag)}
      onPress={() => onChange(toggled(value, tag))}
    />
  ));
});
