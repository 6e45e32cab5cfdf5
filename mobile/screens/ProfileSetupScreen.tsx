import { Screen, SkeletonRows } from '../components/base';

export function ProfileSetupScreen() {
  return (
    <Screen title="Set up your profile">
      <SkeletonRows />
    </Screen>
  );
}
