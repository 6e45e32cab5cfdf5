import { normalizeLine, type InterestTag } from '@farhail/protocol';
import { useState } from 'react';
import type { StackProps } from '../../navigation/routes';
import { useAccount } from '../useAccount';
import { useChosen } from '../useChosen';
import { useServerNow } from '../useServerNow';
import { useGroupSearch } from './useGroupSearch';
import { useJoining } from './useJoining';

export type Finder = ReturnType<typeof useFindGroups>;

export function useFindGroups({ navigation }: StackProps<'FindGroups'>) {
  const interests = useAccount().interestTags;
  const [text, setText] = useState('');
  const [tags, setTags] = useState<InterestTag[]>([]);
  const search = useGroupSearch(text, tags, interests);
  const answer = search.request.data;
  const { groups, enter } = useJoining(answer?.groups);
  return {
    ...search,
    answer,
    groups,
    enter,
    interests,
    text,
    setText,
    tags,
    setTags,
    preview: useChosen(groups),
    now: useServerNow(),
    clearFilters() {
      setText('');
      setTags([]);
    },
    create: () => navigation.navigate('GroupForm', { name: normalizeLine(text), tags }),
    pickInterests: () => navigation.navigate('Profile'),
  };
}
