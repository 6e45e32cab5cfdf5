import type { PublicProfile } from '@farhail/protocol';
import { ScrollView, View } from 'react-native';
import { Avatar, Icon, BasePressable } from '../base';

/** The selected people, newest first. A tap deselects one. */
export function SelectedInvitees({
  people,
  onRemove,
}: {
  people: PublicProfile[];
  onRemove: (id: string) => void;
}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 pb-1"
    >
      {people.toReversed().map(({ id, displayName, avatarUrl }) => (
        <BasePressable
          key={id}
          aria-label={`Don’t invite ${displayName}`}
          onPress={() => onRemove(id)}
          className="pr-1.5"
        >
          <Avatar name={displayName} url={avatarUrl} size={44} />
          <View className="absolute right-0 top-0 rounded-full border-2 border-surfaceBase bg-surfaceMuted">
            <Icon name="close" size={14} />
          </View>
        </BasePressable>
      ))}
    </ScrollView>
  );
}
