import { TEXT_LIMITS } from '@farhail/protocol';
import { Controller } from 'react-hook-form';
import { ConfirmSheet, FormField, FormLayout, Screen } from '../components/base';
import { DiscardSheet, Submit } from '../components/forms';
import { UnavailableGroup, VisibilityField } from '../components/groups';
import { LanguageField } from '../components/locality';
import { InterestField } from '../components/profile';
import { useGroupForm } from '../hooks/useGroupForm';
import type { StackProps } from '../navigation/routes';

export function GroupFormScreen(props: StackProps<'GroupForm'>) {
  const { control, guard, isNew, isGone, isPrivateNow, ownInterests, submission, publicWarning } =
    useGroupForm(props);
  const title = isNew ? 'New group' : 'Edit group';
  if (isGone) return <UnavailableGroup title={title} />;
  return (
    <Screen back title={title}>
      <FormLayout
        isSaving={guard.isSaving}
        footer={<Submit label={isNew ? 'Create group' : 'Save'} submission={submission} />}
      >
        <FormField
          control={control}
          name="name"
          label="Group name"
          placeholder="Your team, trip or topic"
          max={TEXT_LIMITS.groupName.max}
          readOnly={guard.isSaving}
          autoFocus={isNew && !props.route.params?.name}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <FormField
          control={control}
          name="description"
          label="Description"
          placeholder="What do you talk about? (optional)"
          max={TEXT_LIMITS.description.max}
          readOnly={guard.isSaving}
          multiline
        />
        <Controller
          control={control}
          name="isPublic"
          render={({ field }) => (
            <VisibilityField
              isPublic={field.value}
              onChange={field.onChange}
              hasPrivatePast={isPrivateNow}
            />
          )}
        />
        <FormField
          control={control}
          name="area"
          label="Area"
          placeholder="Town or region (optional)"
          max={TEXT_LIMITS.area.max}
          readOnly={guard.isSaving}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <Controller
          control={control}
          name="language"
          render={({ field, fieldState }) => (
            <LanguageField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <InterestField
          control={control}
          name="tags"
          ownInterests={ownInterests}
          hint="A public group is suggested to people who share them."
        />
      </FormLayout>
      <ConfirmSheet
        {...publicWarning}
        kind="main"
        title="Make this group public?"
        message="Anyone will be able to find it, join and listen. Members are told, and their live location sharing ends. People who join by themselves won’t see earlier messages."
        confirmLabel="Make public"
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
