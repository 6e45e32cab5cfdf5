import { Screen, SkeletonRows } from '../components/base';

export function ChatScreen() {
  return (
    <Screen title="Chat" back>
      <SkeletonRows />
    </Screen>
  );
}
