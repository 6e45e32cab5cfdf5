import { getUserErrorMessage, NetworkError } from '@farhail/core';
import { CodeRequest, ApiError, SignInRequest } from '@farhail/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../context/services';
import { showToast } from '../utils/toasts';
import { useAction } from './useAction';
import { useBackButton } from './useBackButton';

type Request = 'sendCode' | 'resend' | 'signIn';

export function useSignIn() {
  const { client, system } = useServices();
  const addressForm = useForm({ resolver: zodResolver(CodeRequest), defaultValues: { email: '' } });
  const codeForm = useForm({
    resolver: zodResolver(SignInRequest),
    defaultValues: { email: '', code: '' },
  });
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [latestRequest, setLatestRequest] = useState<Request>('sendCode');
  const [failure, setFailure] = useState<unknown>(null);

  async function mailCode(email: string) {
    await client.requestCode(email);
    codeForm.reset({ email, code: '' });
    setSentTo(email);
  }

  const requests: Record<Request, () => Promise<unknown>> = {
    sendCode: addressForm.handleSubmit(({ email }) => mailCode(email)),
    signIn: codeForm.handleSubmit(({ email, code }) =>
      client.signIn(email, code, system.deviceName),
    ),
    async resend() {
      await mailCode(codeForm.getValues('email'));
      showToast('We sent you a new code.');
    },
  };

  // One action for all three, so that the keyboard's Go and a tap cannot run concurrently.
  const { run, busy } = useAction(
    (request: Request) => {
      setLatestRequest(request);
      setFailure(null);
      return requests[request]();
    },
    (error) => {
      if (!(error instanceof ApiError) || error.code !== 'wrong_code') return setFailure(error);
      codeForm.setError('code', { message: error.message }, { shouldFocus: true });
    },
  );

  function changeAddress() {
    setFailure(null);
    setSentTo(null);
  }
  useBackButton(!!sentTo, changeAddress);

  return {
    addressControl: addressForm.control,
    codeControl: codeForm.control,
    /** Null during the email step. */
    sentTo,
    run,
    running: busy ? latestRequest : null,
    failure: failure ? getUserErrorMessage(failure) : null,
    retry: failure instanceof NetworkError ? () => run(latestRequest) : undefined,
    changeAddress,
  };
}
