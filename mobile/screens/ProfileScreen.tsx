import { Screen } from '../components/base';
import { DiscardSheet } from '../components/forms';
import { ProfileFields } from '../components/profile';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileScreen() {
  const form = useProfileForm();
  return (
    <Screen back title="Your profile">
      <ProfileFields form={form} />
      <DiscardSheet guard={form.guard} />
    </Screen>
  );
}
