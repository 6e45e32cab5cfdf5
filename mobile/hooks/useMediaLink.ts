import type { LocalMessage } from '@farhail/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useClientSession } from '../context/clientSession';

const PARTS = {
  file: { own: 'fileUri', link: 'mediaUrl' },
  poster: { own: 'posterUri', link: 'posterUrl' },
} as const;

export type MediaLink = ReturnType<typeof useMediaLink>;

/**
 * Where a message's file or poster is. A link lasts an hour, so one that fails is renewed. If a
 * fresh one fails too, the next try waits for Retry or for the connection to come back.
 */
export function useMediaLink(message: LocalMessage, part: keyof typeof PARTS) {
  const { api, refreshSignedUrls } = useClientSession();
  const [failedAttempt, setFailedAttempt] = useState<number | null>(null);
  const renewal = useQuery({
    queryKey: ['link', message.id, part],
    queryFn: () => refreshSignedUrls(message),
    enabled: ({ state }) => message.status === 'sent' && state.dataUpdatedAt === failedAttempt,
  });
  const attempt = renewal.dataUpdatedAt;
  const link = (renewal.data ?? message)[PARTS[part].link];
  const uri = message[PARTS[part].own] ?? (link && api.resolveUrl(link));

  return {
    uri,
    /** Changes with each renewal, even one that gives the same link: a key for whatever loads it. */
    attempt,
    hasFailed: failedAttempt === attempt && !renewal.isFetching,
    /** The error of the last renewal, if it failed. */
    error: renewal.error,
    onFailure: () => setFailedAttempt(attempt),
    retry: () => (message.status === 'sent' ? renewal.refetch() : setFailedAttempt(null)),
  };
}
