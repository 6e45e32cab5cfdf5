import { Screen, SkeletonRows } from '../components/base';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <SkeletonRows />
    </Screen>
  );
}
