import { INTEREST_TAGS } from '@farhail/protocol';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { InlineError, Screen, SearchField } from '../components/base';
import { GroupResultList, PreviewSheet } from '../components/find';
import { QueryBoundary } from '../components/lists';
import { LocalityChips } from '../components/locality';
import { InterestChips } from '../components/profile';
import { useFindGroups } from '../hooks/useFindGroups';
import type { StackProps } from '../navigation/routes';
import { sortOwnTagsFirst } from '../utils/interests';

export function FindGroupsScreen(props: StackProps<'FindGroups'>) {
  const searchState = useFindGroups(props);
  const { text, setText, tags, setTags, interests, validationError, request } = searchState;
  const tagOptions = useMemo(() => sortOwnTagsFirst(INTEREST_TAGS, interests), [interests]);
  return (
    <Screen
      back
      title="Find groups"
      heading={<SearchField label="Name, interest or place" value={text} onChangeText={setText} />}
    >
      <InlineError message={validationError} className="px-4 pt-2" />
      <LocalityChips {...searchState.locality} />
      <View role="group" aria-label="Filter by interest">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4 pb-1"
        >
          <InterestChips options={tagOptions} value={tags} onChange={setTags} />
        </ScrollView>
      </View>
      <QueryBoundary what="Groups" request={request}>
        <GroupResultList {...searchState} />
      </QueryBoundary>
      <PreviewSheet {...searchState} />
    </Screen>
  );
}
