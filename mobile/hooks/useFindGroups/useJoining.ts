import { getUserErrorMessage } from '@farhail/core';
import { ApiError, type ErrorCode, type GroupResult } from '@farhail/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClientSession } from '../../context/clientSession';
import { useRulesConsent } from '../../context/rulesConsent';
import { useAction } from '../useAction';
import { useErrorLogger } from '../useErrorLogger';
import { useAppNavigation } from '../useAppNavigation';

export type JoinStatus = GroupResult['standing'] | 'gone';

/** A search result, merged with the user's memberships and join attempts. */
export interface GroupSearchResult extends Omit<GroupResult, 'standing'> {
  standing: JoinStatus;
  isJoining: boolean;
  /** The error message of the last join attempt. */
  failure: string | null;
}

const JOIN_STATUS_BY_ERROR: Partial<Record<ErrorCode, JoinStatus>> = {
  group_full: 'full',
  removed: 'removed',
  not_found: 'gone',
};

export const getJoinStatusForError = (error: unknown) =>
  error instanceof ApiError ? JOIN_STATUS_BY_ERROR[error.code] : undefined;

export function useJoining(listings: GroupResult[] = []) {
  const { memberships, conversationStore } = useClientSession();
  const navigation = useNavigation();
  const logError = useErrorLogger();
  const navigateTo = useAppNavigation();
  const requestRulesConsent = useRulesConsent();
  const [joiningId, setJoiningId] = useState<string>();
  // Keyed by listing and not by id, so that a refetched listing clears its error.
  const [errors, setErrors] = useState(new Map<GroupResult | undefined, unknown>());
  const ownGroupSizes = useStore(
    conversationStore.state,
    useShallow(
      ({ conversations }) => new Map(conversations.map(({ id, memberCount }) => [id, memberCount])),
    ),
  );

  const { run: join, busy } = useAction(async (id: string) => {
    const listing = listings.find((group) => group.id === id);
    const setError = (error: unknown) => setErrors((known) => new Map(known).set(listing, error));
    setJoiningId(id);
    setError(null);
    if (!(await requestRulesConsent())) return;
    try {
      await memberships.join(id);
      if (navigation.isFocused()) navigateTo.chat(id);
    } catch (error) {
      logError('Group could not be joined', error);
      setError(error);
    }
  });

  function toSearchResult(listing: GroupResult): GroupSearchResult {
    const isJoining = busy && listing.id === joiningId;
    const memberCount = ownGroupSizes.get(listing.id);
    if (memberCount)
      return { ...listing, memberCount, standing: 'member', isJoining, failure: null };

    const error = errors.get(listing);
    const standing =
      getJoinStatusForError(error) ?? (listing.standing === 'member' ? 'open' : listing.standing);
    return { ...listing, standing, isJoining, failure: error ? getUserErrorMessage(error) : null };
  }

  return {
    groups: listings.map(toSearchResult),
    joinOrOpen: ({ id, standing }: GroupSearchResult) =>
      standing === 'member' ? navigateTo.chat(id) : join(id),
  };
}
