import { ScrollView, View } from 'react-native';
import { ErrorLine, Screen, SearchField } from '../components/base';
import { FoundList, PreviewSheet } from '../components/find';
import { Fetched } from '../components/lists';
import { InterestChips } from '../components/profile';
import { useFindGroups } from '../hooks/useFindGroups';
import type { StackProps } from '../navigation/routes';

export function FindGroupsScreen(props: StackProps<'FindGroups'>) {
  const finder = useFindGroups(props);
  const { text, setText, tags, setTags, interests, refusal, request } = finder;
  return (
    <Screen
      back
      title="Find groups"
      heading={<SearchField label="Search by name or tag" value={text} onChangeText={setText} />}
    >
      <ErrorLine message={refusal} className="px-4 pt-2" />
      <View role="group" aria-label="Filter by interest">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4 py-1.5"
        >
          <InterestChips value={tags} onChange={setTags} first={interests} />
        </ScrollView>
      </View>
      <Fetched what="Groups" request={request}>
        <FoundList {...finder} />
      </Fetched>
      <PreviewSheet {...finder} />
    </Screen>
  );
}
