import type { Message } from '@farhail/protocol';
import type { Span, Scenario } from './scenario';

export type GetRestrictions = ReturnType<typeof recordRestrictions>;

/** Records on the server's side when each person was out of a group, had it muted or blocked someone. */
export function recordRestrictions({ server, time, groups }: Scenario) {
  const spans = new Map<string, Span[]>();
  const getSpans = (...key: unknown[]) => spans.get(key.join()) ?? [];

  function note(key: string[], holds: boolean) {
    const open = getSpans(...key).find(({ to }) => to === Infinity);
    if (open && !holds) open.to = time.now();
    if (!open && holds)
      spans.set(key.join(), [...getSpans(...key), { from: time.now(), to: Infinity }]);
  }

  function review(userId: string) {
    for (const id of groups) {
      const member = server.groups.get(id)!.members.get(userId);
      note(['out', userId, id], !member);
      note(['muted', userId, id], !!member?.muted);
    }
    for (const otherId of server.accounts.keys())
      note(['blocked', userId, otherId], server.blockedBy(userId).includes(otherId));
  }

  for (const userId of server.accounts.keys()) {
    review(userId);
    server.sockets.add({
      userId,
      emit: (name) => /^(conversation|blocks)/.test(name) && review(userId),
    });
  }

  return (
    userId: string,
    { conversationId, senderId }: Pick<Message, 'conversationId' | 'senderId'>,
  ) => ({
    out: getSpans('out', userId, conversationId),
    muted: getSpans('muted', userId, conversationId),
    blocked: getSpans('blocked', userId, senderId),
  });
}
