import type { Message } from '@farhail/protocol';
import type { Span, Scenario } from './scenario';

export type GetRestrictions = ReturnType<typeof recordRestrictions>;

/** Records the time spans, on the server, of each user's non-memberships, mutes and blocks. */
export function recordRestrictions({ server, time, groups }: Scenario) {
  const spans = new Map<string, Span[]>();
  const getSpans = (...key: unknown[]) => spans.get(key.join()) ?? [];

  function updateSpan(key: string[], isActive: boolean) {
    const openSpan = getSpans(...key).find(({ to }) => to === Infinity);
    if (openSpan && !isActive) openSpan.to = time.now();
    if (!openSpan && isActive)
      spans.set(key.join(), [...getSpans(...key), { from: time.now(), to: Infinity }]);
  }

  function updateUserSpans(userId: string) {
    for (const id of groups) {
      const member = server.groups.get(id)!.members.get(userId);
      updateSpan(['nonMember', userId, id], !member);
      updateSpan(['muted', userId, id], !!member?.muted);
    }
    for (const otherId of server.accounts.keys())
      updateSpan(['blocked', userId, otherId], server.getBlockedIds(userId).includes(otherId));
  }

  for (const userId of server.accounts.keys()) {
    updateUserSpans(userId);
    server.sockets.add({
      userId,
      emit: (name) => /^(conversation|blocks)/.test(name) && updateUserSpans(userId),
    });
  }

  return (
    userId: string,
    { conversationId, senderId }: Pick<Message, 'conversationId' | 'senderId'>,
  ) => ({
    nonMember: getSpans('nonMember', userId, conversationId),
    muted: getSpans('muted', userId, conversationId),
    blocked: getSpans('blocked', userId, senderId),
  });
}
