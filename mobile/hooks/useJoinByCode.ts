import { ApiError, JoinCodeRequest, type JoinCodePreview } from '@farhail/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useClientSession } from '../context/clientSession';
import { useRulesConsent } from '../context/rulesConsent';
import type { StackProps } from '../navigation/routes';
import { useSubmission } from './useInlineError';
import { useAppNavigation } from './useAppNavigation';

/** Two steps: a code yields `preview`, and only the user's confirmation joins its group. */
export function useJoinByCode({ navigation, route }: StackProps<'JoinByCode'>) {
  const linkedCode = route.params?.joinCode ?? '';
  const { api, memberships } = useClientSession();
  const navigateTo = useAppNavigation();
  const requestRulesConsent = useRulesConsent();
  const [preview, setPreview] = useState<JoinCodePreview & JoinCodeRequest>();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(JoinCodeRequest),
    defaultValues: { joinCode: linkedCode },
  });

  async function loadPreview({ joinCode }: JoinCodeRequest) {
    setPreview({ ...(await api.previewJoinCode(joinCode)), joinCode });
  }

  async function joinGroup({ joinCode, isPublic, standing }: JoinCodePreview & JoinCodeRequest) {
    if (isPublic && standing !== 'member' && !(await requestRulesConsent())) return;
    const { id } = await memberships.joinByCode(joinCode);
    if (navigation.isFocused()) navigateTo.talk(id);
  }

  const submission = useSubmission(async () => {
    try {
      await (preview ? joinGroup(preview) : handleSubmit(loadPreview)());
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'unknown_code')) throw error;
      setPreview(undefined);
      setError('joinCode', { message: error.message });
    }
  });

  const submitLinkedCode = useEffectEvent(() => submission.submit());
  useEffect(() => {
    if (linkedCode) submitLinkedCode();
  }, [linkedCode]);

  return { control, preview, submission, isFromLink: !!linkedCode };
}
