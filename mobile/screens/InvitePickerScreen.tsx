import { Screen, SkeletonRows } from '../components/base';

export function InvitePickerScreen() {
  return (
    <Screen title="Invite" back>
      <SkeletonRows />
    </Screen>
  );
}
