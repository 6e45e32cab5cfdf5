import { Avatar, EmptyState, Button, Row, Screen, Text } from '../components/base';
import { QueryBoundary, RowList } from '../components/lists';
import { useBlocks, useContactChanges } from '../hooks/useContacts';
import { joinAccessibilityLabel } from '../utils/textFormat';

export function BlockedPeopleScreen() {
  const blocks = useBlocks();
  const { unblock } = useContactChanges();
  return (
    <Screen back title="Blocked people">
      <QueryBoundary what="Blocked people" request={blocks}>
        {blocks.data?.length ? (
          <RowList
            data={blocks.data}
            ListHeaderComponent={
              <Text variant="second" tone="foregroundMuted" className="px-4 pb-2 pt-4">
                You don’t hear these people, and they can’t reach you. Unblocking someone doesn’t
                make them a contact again.
              </Text>
            }
            renderItem={({ item: { id, displayName, avatarUrl } }) => (
              <Row
                leading={<Avatar name={displayName} url={avatarUrl} />}
                title={displayName}
                actions={
                  <Button
                    key={id}
                    label="Unblock"
                    aria-label={joinAccessibilityLabel('Unblock', displayName)}
                    kind="second"
                    size="row"
                    onPress={() => unblock(id)}
                  />
                }
              />
            )}
          />
        ) : (
          <EmptyState
            icon="block"
            title="Nobody is blocked"
            message="To block someone, open their card in Contacts or among a group’s members."
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
