import { View } from 'react-native';
import type { GroupSearchState } from '../../hooks/useFindGroups';
import { InlineError, Button, SectionTitle, Spinner, Text, type ButtonProps } from '../base';
import { RowList } from '../lists';
import { GroupResultRow } from './GroupResultRow';
import { listMatchReasons } from './matchReasons';
import { NoGroups } from './NoGroups';

const HEADINGS = {
  interests: 'Matches your interests',
  lively: 'Lively groups',
  search: 'Public groups',
};

/** The search results. They stay visible, dimmed, while a newer request is pending. */
export function GroupResultList(searchState: GroupSearchState) {
  const { response, groups, isOutdated, now, preview, joinOrOpen, loadMore } = searchState;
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
            <GroupResultRow
              group={item}
              reasons={listMatchReasons(item, response)}
              now={now}
              onPreview={preview.open}
              onJoinOrOpen={joinOrOpen}
            />
          )}
          ListHeaderComponent={
            <>
              {response.basis === 'lively' && <InterestsPrompt {...searchState} />}
              {isApproximate && (
                <PromptCard
                  message="No group matches exactly, so here are the closest."
                  label="Start a public group"
                  icon="group-add"
                  onPress={searchState.startPublicGroup}
                />
              )}
              <SectionTitle>{HEADINGS[response.basis]}</SectionTitle>
            </>
          }
          ListFooterComponent={<NextPage {...searchState} />}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
        />
      ) : (
        <NoGroups {...searchState} response={response} />
      )}
    </View>
  );
}

function PromptCard({ message, ...button }: ButtonProps & { message: string }) {
  return (
    <View className="mx-4 mt-2 items-start gap-1 rounded-[20px] bg-primaryContainer px-4 pb-2 pt-3">
      <Text variant="second">{message}</Text>
      <Button size="row" {...button} />
    </View>
  );
}

function InterestsPrompt({ interests, pickInterests }: GroupSearchState) {
  const message = interests.length
    ? 'No new group matches your interests yet, so here are the liveliest ones.'
    : 'Pick a few interests, and we’ll suggest groups of people who share them.';
  return (
    <PromptCard message={message} label="Pick interests" icon="interests" onPress={pickInterests} />
  );
}

function NextPage({ request }: GroupSearchState) {
  return (
    <View className="min-h-14 justify-center px-4">
      {request.isFetchingNextPage ? (
        <Spinner label="Loading more groups" />
      ) : (
        request.isFetchNextPageError && (
          <InlineError message="More groups didn’t load." onRetry={request.fetchNextPage} />
        )
      )}
    </View>
  );
}
