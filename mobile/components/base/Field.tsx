import { countCharacters, normalizeLine, normalizeMultilineText } from '@farhail/protocol';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { InlineError } from './InlineError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface FieldProps extends InputProps {
  label: string;
  /** Shows a counter. Typing past it is refused by the form's schema, and never cut off. */
  max?: number;
  hint?: string;
  error?: string;
}

export function Counter({ count, max }: { count: number; max: number }) {
  return (
    <Text
      variant={count > max ? 'tag' : 'caption'}
      tone={count > max ? 'foregroundError' : 'foregroundMuted'}
    >
      {count.toLocaleString('en')}/{max.toLocaleString('en')}
    </Text>
  );
}

function Field({ label, max, hint, error, className = '', ...input }: FieldProps) {
  const normalizeText = input.multiline ? normalizeMultilineText : normalizeLine;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end justify-between">
        <Text aria-hidden variant="label" className="shrink">
          {label}
        </Text>
        {max !== undefined && (
          <Counter count={countCharacters(normalizeText(input.value ?? ''))} max={max} />
        )}
      </View>
      <Input
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`rounded-lg border bg-surfaceInput px-3 py-2.5 ${input.multiline ? 'min-h-24' : 'min-h-12'} ${error ? 'border-foregroundError focus:border-foregroundError' : 'border-divider focus:border-foregroundPrimary'} ${className}`}
        {...input}
      />
      <InlineError message={error} />
      {!!hint && !error && (
        <Text variant="caption" tone="foregroundMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A `Field` whose text and error belong to a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
