import { MAX_TAGS, type InterestTag } from '@farhail/protocol';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ErrorLine, Text } from '../base';
import { InterestChips } from './InterestChips';

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** What the interests are for. */
  hint: string;
  first?: InterestTag[];
}

export function InterestField<Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  first,
}: Props<Values, Parsed>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const chosen: InterestTag[] = value;
  const isFull = chosen.length >= MAX_TAGS;
  return (
    <View role="group" aria-label="Interests" className="gap-1.5">
      <View className="flex-row items-end justify-between">
        <Text variant="label">Interests</Text>
        <Text variant={isFull ? 'tag' : 'caption'} tone={isFull ? 'inkBlue' : 'inkSoft'}>
          {chosen.length} of {MAX_TAGS}
        </Text>
      </View>
      <Text variant="second" tone="inkSoft">
        Pick up to {MAX_TAGS}. {hint}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        <InterestChips value={chosen} onChange={onChange} first={first} />
      </View>
      <ErrorLine message={fieldState.error?.message} />
    </View>
  );
}
