import { View } from 'react-native';
import type { Finder } from '../../hooks/useFindGroups';
import { ErrorLine, Pill, SectionTitle, Spinner, Text } from '../base';
import { RowList } from '../lists';
import { FoundRow } from './FoundRow';
import { NoGroups } from './NoGroups';

const HEADINGS = {
  interests: 'Matches your interests',
  lively: 'Lively groups',
  search: 'Public groups',
};

/** The groups found. They stay, dimmed, while the answer to a newer search is on its way. */
export function FoundList(finder: Finder) {
  const { answer, groups, isOutdated, now, preview, enter, loadMore } = finder;
  if (!answer) return null;
  return (
    <View
      role="region"
      aria-label="Results"
      aria-busy={isOutdated}
      className="flex-1"
      style={{ opacity: isOutdated ? 0.45 : 1 }}
    >
      {groups.length ? (
        <RowList
          searchKey={[answer.q, ...answer.tags].join()}
          data={groups}
          renderItem={({ item }) => (
            <FoundRow group={item} now={now} onPreview={preview.open} onEnter={enter} />
          )}
          ListHeaderComponent={
            <>
              {answer.basis === 'lively' && <InterestsOffer {...finder} />}
              <SectionTitle>{HEADINGS[answer.basis]}</SectionTitle>
            </>
          }
          ListFooterComponent={<NextPage {...finder} />}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
        />
      ) : (
        <NoGroups {...finder} answer={answer} />
      )}
    </View>
  );
}

function InterestsOffer({ interests, pickInterests }: Finder) {
  return (
    <View className="mx-4 mt-2 items-start gap-1 rounded-[20px] bg-mine px-4 pb-2 pt-3">
      <Text variant="second">
        {interests.length
          ? 'No new group matches your interests yet, so here are the liveliest ones.'
          : 'Pick a few interests, and we’ll suggest groups of people who share them.'}
      </Text>
      <Pill label="Pick interests" icon="interests" size="row" onPress={pickInterests} />
    </View>
  );
}

function NextPage({ request }: Finder) {
  return (
    <View className="min-h-14 justify-center px-4">
      {request.isFetchingNextPage ? (
        <Spinner label="Loading more groups" />
      ) : (
        request.isFetchNextPageError && (
          <ErrorLine message="More groups didn’t load." onRetry={request.fetchNextPage} />
        )
      )}
    </View>
  );
}
