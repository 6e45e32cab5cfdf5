import { Id, MemberPatch, Refusal } from '@farhail/protocol';
import { z } from 'zod';
import { memberships } from '../../db/schema';
import { announceOwnView } from '../../domain/conversationView';
import { isMembership, requireMember } from '../../domain/guard';
import { handler, IdParams } from '../../middleware/handler';

const MemberParams = IdParams.extend({ userId: Id.or(z.literal('me')) });

export const patchMember = handler(
  { params: MemberParams, body: MemberPatch.omit({ role: true }).strict() },
  async ({ params, body, caller: { userId } }, services) => {
    const { db } = services;
    await requireMember(db, params.id, userId);
    if (params.userId !== 'me' && params.userId !== userId)
      throw new Refusal('forbidden', 'You can change this only for yourself.');
    if (Object.keys(body).length)
      await db.update(memberships).set(body).where(isMembership(params.id, userId));
    return announceOwnView(services, params.id, userId);
  },
);
