import { TEXT_LIMITS, normalizeLine } from '@farhail/protocol';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { ProfileEditing } from '../../hooks/useProfileForm';
import { Avatar, FormField, FormLayout, Icon } from '../base';
import { Submit } from '../forms';
import { AvatarField } from './AvatarField';
import { InterestField } from './InterestField';

export function ProfileFields({ form }: { form: ProfileEditing }) {
  return (
    <FormLayout
      isSaving={form.guard.isSaving}
      footer={<Submit label="Save" submission={form.submission} />}
    >
      <View className="items-center">
        <AvatarField hasPhoto={!!form.avatarUrl} onChange={form.setAvatar}>
          <ProfilePicture {...form} />
        </AvatarField>
      </View>
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        placeholder="Name or call sign"
        max={TEXT_LIMITS.displayName.max}
        readOnly={form.guard.isSaving}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <InterestField
        control={form.control}
        name="interestTags"
        hint="We use them to suggest groups and people like you, and others can see them."
      />
    </FormLayout>
  );
}

function ProfilePicture({ control, avatarUrl }: ProfileEditing) {
  const name = normalizeLine(useWatch({ control, name: 'displayName' }));
  if (name || avatarUrl) return <Avatar name={name} url={avatarUrl} size={96} />;
  return (
    <View className="size-24 items-center justify-center rounded-full bg-primaryContainer">
      <Icon name="person" size={52} tone="foregroundPrimary" />
    </View>
  );
}
