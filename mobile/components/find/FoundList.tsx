import { View } from 'react-native';
import type { Finder } from '../../hooks/useFindGroups';
import { ErrorLine, Pill, SectionTitle, Spinner, Text, type PillProps } from '../base';
import { RowList } from '../lists';
import { FoundRow } from './FoundRow';
import { listMatchReasons } from './matchReasons';
import { NoGroups } from './NoGroups';

const HEADINGS = {
  interests: 'Matches your interests',
  lively: 'Lively groups',
  search: 'Public groups',
};

/** The search results. They stay visible, dimmed, while a newer request is pending. */
export function FoundList(finder: Finder) {
  const { response, groups, isOutdated, now, preview, enter, loadMore } = finder;
  if (!response) return null;
  const isApproximate = groups.every(({ match }) => match === 'typo' || match === 'someWords');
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
          searchKey={[response.q, response.language, response.area, ...response.tags].join()}
          data={groups}
          renderItem={({ item }) => (
            <FoundRow
              group={item}
              reasons={listMatchReasons(item, response)}
              now={now}
              onPreview={preview.open}
              onEnter={enter}
            />
          )}
          ListHeaderComponent={
            <>
              {response.basis === 'lively' && <InterestsPrompt {...finder} />}
              {isApproximate && (
                <PromptCard
                  message="No group matches exactly, so here are the closest."
                  label="Start a public group"
                  icon="group-add"
                  onPress={finder.startPublicGroup}
                />
              )}
              <SectionTitle>{HEADINGS[response.basis]}</SectionTitle>
            </>
          }
          ListFooterComponent={<NextPage {...finder} />}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
        />
      ) : (
        <NoGroups {...finder} response={response} />
      )}
    </View>
  );
}

function PromptCard({ message, ...button }: PillProps & { message: string }) {
  return (
    <View className="mx-4 mt-2 items-start gap-1 rounded-[20px] bg-mine px-4 pb-2 pt-3">
      <Text variant="second">{message}</Text>
      <Pill size="row" {...button} />
    </View>
  );
}

function InterestsPrompt({ interests, pickInterests }: Finder) {
  const message = interests.length
    ? 'No new group matches your interests yet, so here are the liveliest ones.'
    : 'Pick a few interests, and we’ll suggest groups of people who share them.';
  return (
    <PromptCard message={message} label="Pick interests" icon="interests" onPress={pickInterests} />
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
