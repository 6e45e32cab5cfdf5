import { useState } from 'react';
import { Screen, SearchField } from '../components/base';
import { NoMatch, RowList } from '../components/lists';
import { GroupMuteRow } from '../components/settings';
import { useOwnGroups } from '../hooks/useOwnGroups';

export function GroupMutesScreen() {
  const [query, setQuery] = useState('');
  const groups = useOwnGroups(query);
  return (
    <Screen back title="Mute groups">
      <SearchField
        label="Search your groups"
        value={query}
        onChangeText={setQuery}
        className="mx-4 my-2"
      />
      <RowList
        searchKey={query}
        data={groups}
        renderItem={({ item }) => <GroupMuteRow group={item} />}
        ListEmptyComponent={<NoMatch what="group of yours" />}
      />
    </Screen>
  );
}
