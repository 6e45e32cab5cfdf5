import { useState } from 'react';
import { Button, Screen } from '../components/base';
import { ProfileFields } from '../components/profile';
import { SignOutSheet } from '../components/settings';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen() {
  const form = useProfileForm();
  const [isSigningOut, setSigningOut] = useState(false);
  return (
    <Screen
      title="Profile setup"
      actions={
        <Button label="Sign out" kind="link" size="row" onPress={() => setSigningOut(true)} />
      }
    >
      <ProfileFields form={form} />
      <SignOutSheet open={isSigningOut} onClose={() => setSigningOut(false)} />
    </Screen>
  );
}
