import {
  EmptyState,
  IconButton,
  Button,
  Screen,
  SearchField,
  SkeletonRows,
} from '../components/base';
import { ConversationRow, NewMenu, NoConversations } from '../components/conversations';
import { RowList } from '../components/lists';
import { useConversationList } from '../hooks/useConversationList';

export function ConversationsScreen() {
  const { conversations, hasAny, query, setQuery, now, navigateTo } = useConversationList();
  const isSearching = query !== null;
  return (
    <Screen
      title="Conversations"
      heading={
        isSearching && (
          <SearchField
            label="Search conversations"
            autoFocus
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      actions={
        isSearching ? (
          <Button label="Cancel" kind="link" size="row" onPress={() => setQuery(null)} />
        ) : (
          hasAny && (
            <>
              <IconButton icon="search" label="Search" onPress={() => setQuery('')} />
              <IconButton icon="explore" label="Find groups" onPress={navigateTo.findGroups} />
              <NewMenu />
            </>
          )
        )
      }
    >
      {!hasAny && <NoConversations skeleton={<SkeletonRows />} />}
      {hasAny && !conversations.length && (
        <EmptyState
          icon="search-off"
          title="No conversation has that name"
          message="Check the spelling, or look among the public groups."
        >
          <Button label="Find groups" onPress={navigateTo.findGroups} />
        </EmptyState>
      )}
      {conversations.length > 0 && (
        <RowList
          data={conversations}
          searchKey={query ?? ''}
          renderItem={({ item }) => (
            <ConversationRow conversation={item} now={now} onOpen={navigateTo.chat} />
          )}
        />
      )}
    </Screen>
  );
}
