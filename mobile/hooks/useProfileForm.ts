import type { Attachment } from '@farhail/core';
import { filterKnownTags, ProfileForm } from '@farhail/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useClientSession } from '../context/clientSession';
import { useAccount } from './useAccount';
import { useSubmission } from './useInlineError';
import { useChangedFields } from './useChangedFields';
import { useAppNavigation } from './useAppNavigation';
import { useLeaveGuard } from './useLeaveGuard';

export type ProfileEditing = ReturnType<typeof useProfileForm>;

export function useProfileForm() {
  const { profile } = useClientSession();
  const { displayName, interestTags, avatarUrl, profileComplete } = useAccount();
  const navigateTo = useAppNavigation();
  const defaultValues = {
    displayName: profileComplete ? displayName : '',
    interestTags: filterKnownTags(interestTags),
  };
  const getChangedFields = useChangedFields(defaultValues);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ProfileForm),
    defaultValues,
  });
  const [avatar, setAvatar] = useState<Attachment | null>();
  const hasNewAvatar = avatar !== undefined;
  const guard = useLeaveGuard((formState.isDirty || hasNewAvatar) && profileComplete);

  const submission = useSubmission(
    handleSubmit(async (fields) => {
      await guard.trackSave(profile.save({ ...getChangedFields(fields), avatar }));
      // After the first save, the navigator itself swaps the setup for Talk.
      if (profileComplete) guard.leaveSaved(navigateTo.back);
    }),
  );

  return {
    control,
    avatarUrl: hasNewAvatar ? avatar?.uri : avatarUrl,
    setAvatar,
    submission,
    guard,
  };
}
