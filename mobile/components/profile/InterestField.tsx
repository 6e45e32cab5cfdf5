import { MAX_TAGS, type InterestTag } from '@farhail/protocol';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { INTEREST_SECTIONS } from '../../constants/interests';
import { InlineError, Text } from '../base';
import { InterestChips } from './InterestChips';

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** What the interests are for. */
  hint: string;
  /** Listed first, in a section of their own. */
  ownInterests?: InterestTag[];
}

function listSections(ownInterests: InterestTag[]) {
  const otherSections = INTEREST_SECTIONS.map(({ heading, tags }) => ({
    heading,
    tags: tags.filter((tag) => !ownInterests.includes(tag)),
  }));
  return [{ heading: 'Your interests', tags: ownInterests }, ...otherSections].filter(
    ({ tags }) => tags.length > 0,
  );
}

export function InterestField<Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  ownInterests = [],
}: Props<Values, Parsed>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const selectedTags: InterestTag[] = value;
  const isFull = selectedTags.length >= MAX_TAGS;
  return (
    <View role="group" aria-label="Interests" className="gap-1.5">
      <View className="flex-row items-end justify-between">
        <Text variant="label">Interests</Text>
        <Text
          variant={isFull ? 'tag' : 'caption'}
          tone={isFull ? 'foregroundPrimary' : 'foregroundMuted'}
        >
          {selectedTags.length} of {MAX_TAGS}
        </Text>
      </View>
      <Text variant="second" tone="foregroundMuted">
        Pick up to {MAX_TAGS}. {hint}
      </Text>
      {listSections(ownInterests).map(({ heading, tags }) => (
        <View key={heading} className="pt-1.5">
          <Text role="heading" aria-level={2} variant="strip" tone="foregroundMuted">
            {heading}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            <InterestChips options={tags} value={selectedTags} onChange={onChange} />
          </View>
        </View>
      ))}
      <InlineError message={fieldState.error?.message} />
    </View>
  );
}
