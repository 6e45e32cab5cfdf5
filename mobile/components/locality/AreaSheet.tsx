import { Area, TEXT_LIMITS } from '@farhail/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { FormField, Button, Sheet } from '../base';

const resolver = zodResolver(z.object({ area: Area }));

interface Props {
  open: boolean;
  onClose: () => void;
  value: string;
  onChange: (area: string) => void;
}

export function AreaSheet({ open, onClose, value, onChange }: Props) {
  const { control, handleSubmit, setFocus } = useForm({ resolver, values: { area: value } });

  function saveArea(area: string) {
    onChange(area);
    onClose();
  }
  const submitForm = handleSubmit(({ area }) => saveArea(area));

  return (
    <Sheet title="Your area" open={open} onClose={onClose} onOpened={() => setFocus('area')}>
      <View className="gap-3 px-6">
        <FormField
          control={control}
          name="area"
          label="Town or region"
          placeholder="Such as Leeds"
          hint="Groups there come first. It isn’t on your profile."
          max={TEXT_LIMITS.area.max}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
        <Button label="Save" onPress={() => submitForm()} />
        {!!value && <Button label="Remove area" kind="second" onPress={() => saveArea('')} />}
      </View>
    </Sheet>
  );
}
