import { filterKnownTags, GroupForm } from '@farhail/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useClientSession } from '../../context/clientSession';
import { useRulesConsent } from '../../context/rulesConsent';
import type { StackProps } from '../../navigation/routes';
import { useAccount } from '../useAccount';
import { useSubmission } from '../useInlineError';
import { useChangedFields } from '../useChangedFields';
import { useConversation } from '../useConversation';
import { useLeaveGuard } from '../useLeaveGuard';
import { useLocality } from '../useLocality';

export function useGroupForm({ navigation, route }: StackProps<'GroupForm'>) {
  const { conversationId, ...prefilled } = route.params ?? {};
  const { memberships } = useClientSession();
  const requestRulesConsent = useRulesConsent();
  const group = useConversation(conversationId);
  const { language: ownLanguage } = useLocality();
  const [clientId] = useState(memberships.createClientId);
  const [isRetry, setRetry] = useState(false);
  const [isWarning, setWarning] = useState(false);
  const defaultValues = {
    name: group?.name ?? prefilled.name ?? '',
    description: group?.description ?? '',
    language: group ? group.language : ownLanguage,
    area: group?.area ?? prefilled.area ?? '',
    tags: filterKnownTags(group?.tags ?? prefilled.tags ?? []),
    isPublic: group?.isPublic ?? prefilled.isPublic ?? false,
  };
  const getChangedFields = useChangedFields(defaultValues);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(GroupForm),
    defaultValues,
  });
  const isGone = !!conversationId && !group;
  const isPrivateNow = group?.isPublic === false;
  const guard = useLeaveGuard(formState.isDirty && !isGone);

  async function submitNewGroup(details: GroupForm) {
    setRetry(true);
    const created = await memberships.create({ ...details, clientId });
    // After a lost reply, the server returns the group with the details of the earlier attempt.
    return isRetry ? memberships.edit(created.id, details) : created;
  }

  async function save(details: GroupForm) {
    if (conversationId) {
      await guard.trackSave(memberships.edit(conversationId, getChangedFields(details)));
      guard.leaveSaved(navigation.goBack);
    } else {
      const { id } = await guard.trackSave(submitNewGroup(details));
      guard.leaveSaved(() =>
        navigation.replace('InvitePicker', { conversationId: id, isNewGroup: true }),
      );
    }
  }

  async function submitForm(details: GroupForm) {
    const becomesPublic = conversationId
      ? isPrivateNow && getChangedFields(details).isPublic
      : details.isPublic;
    if (becomesPublic && !(await requestRulesConsent())) return;
    if (becomesPublic && conversationId) setWarning(true);
    else await save(details);
  }

  return {
    control,
    guard,
    isNew: !conversationId,
    isGone,
    isPrivateNow,
    ownInterests: filterKnownTags(useAccount().interestTags),
    submission: useSubmission(handleSubmit(submitForm)),
    publicWarning: {
      open: isWarning,
      onClose: () => setWarning(false),
      onConfirm: handleSubmit(save),
    },
  };
}
