import { z } from 'zod';
import { Id } from './basics';
import { UserCode, type PublicProfile } from './people';

/** A request or an accepted contact. Declined requests and blocks are never listed here. */
export interface Contact {
  id: string;
  requesterId: string;
  addresseeId: string;
  status: 'pending' | 'accepted';
  createdAt: string;
  /** The other one of the two. */
  person: PublicProfile;
  /** The pair's one direct conversation, once accepted. */
  conversationId: string | null;
}

/** Asks someone by their code, or by their id if the two share a public group. */
export const ContactRequest = z
  .object({ userCode: UserCode.optional(), userId: Id.optional() })
  .refine(({ userCode, userId }) => !userCode !== !userId, 'Give either a code or a member.');
export type ContactRequest = z.infer<typeof ContactRequest>;

export const ContactAnswer = z.object({ status: z.enum(['accepted', 'declined']) });
export type ContactAnswer = z.infer<typeof ContactAnswer>;

export const BlockRequest = z.object({ userId: Id });
