import { Screen, SkeletonRows } from '../components/base';

export function ConversationsScreen() {
  return (
    <Screen title="Conversations">
      <SkeletonRows />
    </Screen>
  );
}
