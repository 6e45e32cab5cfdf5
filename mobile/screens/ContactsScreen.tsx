import { Screen, SkeletonRows } from '../components/base';

export function ContactsScreen() {
  return (
    <Screen title="Contacts">
      <SkeletonRows />
    </Screen>
  );
}
