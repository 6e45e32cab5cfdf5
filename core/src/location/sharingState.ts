import { Id, ShareRequest, Timestamp, type AccountShare } from '@farhail/protocol';
import { z } from 'zod';

export const OwnShare = ShareRequest.extend({
  conversationId: Id,
  expiresAt: Timestamp,
  /** `expiresAt` by the phone's clock, the only one available after a restart with no network. */
  endsAt: z.number(),
});
export type OwnShare = z.infer<typeof OwnShare>;

export interface SharingState {
  /** The shares that this phone reports its position to. */
  shares: OwnShare[];
  /** The shares of the account's other phones. */
  remoteShares: AccountShare[];
  /** Each conversation's latest start request, until the server has answered it. */
  starting: Pick<OwnShare, 'conversationId' | 'minutes'>[];
  /** Ids of conversations whose stop the server has not confirmed yet. */
  stopping: string[];
  /** Ids of conversations where the server has a fix from this phone that is not stale. */
  located: string[];
}

export const findShare = <Share extends { conversationId: string }>(shares: Share[], id: string) =>
  shares.find(({ conversationId }) => conversationId === id);

export const excludeShare = <Share extends { conversationId: string }>(
  shares: Share[],
  id: string,
) => shares.filter(({ conversationId }) => conversationId !== id);

export const excludeId = (ids: string[], excludedId: string) =>
  ids.filter((id) => id !== excludedId);
