import { normalizeLine, type InterestTag } from '@farhail/protocol';
import { useState } from 'react';
import type { StackProps } from '../../navigation/routes';
import { useAccount } from '../useAccount';
import { useSelectedItem } from '../useSelectedItem';
import { useLocality } from '../useLocality';
import { useServerNow } from '../useServerNow';
import { useGroupSearch } from './useGroupSearch';
import { useJoining } from './useJoining';

export type GroupSearchState = ReturnType<typeof useFindGroups>;

export function useFindGroups({ navigation }: StackProps<'FindGroups'>) {
  const interests = useAccount().interestTags;
  const [text, setText] = useState('');
  const [tags, setTags] = useState<InterestTag[]>([]);
  const locality = useLocality();
  const { language, area } = locality;
  const search = useGroupSearch(text, { tags, language: language ?? undefined, area }, interests);
  const response = search.request.data;
  const { groups, joinOrOpen } = useJoining(response?.groups);
  return {
    ...search,
    response,
    groups,
    joinOrOpen,
    interests,
    locality,
    text,
    setText,
    tags,
    setTags,
    preview: useSelectedItem(groups),
    now: useServerNow(),
    clearFilters() {
      setText('');
      setTags([]);
    },
    startPublicGroup: () =>
      navigation.navigate('GroupForm', {
        name: normalizeLine(text),
        tags: tags.length ? tags : interests,
        area,
        isPublic: true,
      }),
    pickInterests: () => navigation.navigate('Profile'),
  };
}
