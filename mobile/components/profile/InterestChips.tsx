import { MAX_TAGS, type InterestTag } from '@farhail/protocol';
import { memo } from 'react';
import { INTEREST_ICONS } from '../../constants/interests';
import { formatTagLabel } from '../../utils/interests';
import { toggleItem } from '../../utils/lists';
import { Chip } from '../base';

interface Props {
  options: InterestTag[];
  value: InterestTag[];
  onChange: (tags: InterestTag[]) => void;
}

/** A chip for each of `options`, laid out by the parent. At `MAX_TAGS`, unselected ones are disabled. */
export const InterestChips = memo(function InterestChips({ options, value, onChange }: Props) {
  return options.map((tag) => (
    <Chip
      key={tag}
      label={formatTagLabel(tag)}
      icon={INTEREST_ICONS[tag]}
      selected={value.includes(tag)}
      disabled={value.length >= MAX_TAGS && !value.includes(tag)}
      onPress={() => onChange(toggleItem(value, tag))}
    />
  ));
});
