import { ApiError, UserCode } from '@farhail/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { showToast } from '../../utils/toasts';
import { isolated } from '../../utils/words';
import { useSubmission } from '../useAttempt';
import { useContactChanges } from '../useContacts';

const resolver = zodResolver(z.object({ userCode: UserCode }));

export type CodeForm = ReturnType<typeof useCodeForm>;

export function useCodeForm(onSent: () => void) {
  const { ask } = useContactChanges();
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    resolver,
    defaultValues: { userCode: '' },
  });

  async function send(request: { userCode: string }) {
    try {
      const { status, person } = await ask(request);
      const name = isolated(person.displayName);
      showToast(
        status === 'accepted' ? `${name} is now your contact.` : `Request sent to ${name}.`,
      );
      reset();
      onSent();
    } catch (error) {
      if (!(error instanceof ApiError && error.isPermanent)) throw error;
      setError('userCode', { message: error.message }, { shouldFocus: true });
    }
  }

  return {
    control,
    focus: () => setFocus('userCode'),
    submission: useSubmission(handleSubmit(send)),
  };
}
