import { ApiError, UserCode } from '@farhail/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { showToast } from '../../utils/toasts';
import { isolateBidiText } from '../../utils/textFormat';
import { useSubmission } from '../useInlineError';
import { useContactChanges } from '../useContacts';

const resolver = zodResolver(z.object({ userCode: UserCode }));

export type CodeForm = ReturnType<typeof useCodeForm>;

/** Each time `isOpen` becomes true, the errors are cleared and the typed code is kept. */
export function useCodeForm(isOpen: boolean, onSent: () => void) {
  const { requestContact } = useContactChanges();
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    resolver,
    defaultValues: { userCode: '' },
  });

  async function send(request: { userCode: string }) {
    try {
      const { status, person } = await requestContact(request);
      const name = isolateBidiText(person.displayName);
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

  const submission = useSubmission(handleSubmit(send));
  const clearErrors = useEffectEvent(() => {
    reset(undefined, { keepValues: true });
    submission.clearFailure();
  });
  useLayoutEffect(() => {
    if (isOpen) clearErrors();
  }, [isOpen]);

  return { control, focus: () => setFocus('userCode'), submission };
}
