import { USER_CODE } from '@farhail/protocol';
import { View } from 'react-native';
import type { CodeForm } from '../../hooks/useContactList/useCodeForm';
import { FormField, Sheet } from '../base';
import { Submit } from '../forms';

interface Props {
  open: boolean;
  onClose: () => void;
  form: CodeForm;
}

export function AddByCodeSheet({ form: { control, focus, submission }, ...sheet }: Props) {
  return (
    <Sheet title="Add a contact" onOpened={focus} {...sheet}>
      <View className="gap-4 px-6">
        <FormField
          control={control}
          name="userCode"
          label="Their code"
          placeholder={`${USER_CODE.length} letters and digits`}
          hint="They’ll find it at the top of their Contacts tab."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submission.submit()}
        />
        <Submit label="Send request" submission={submission} />
      </View>
    </Sheet>
  );
}
