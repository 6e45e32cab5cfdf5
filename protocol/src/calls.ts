import { z } from 'zod';
import type { PublicProfile } from './people';

/** A quick call in a direct conversation, which has at most one at a time. */
export interface QuickCall {
  id: string;
  conversationId: string;
  caller: PublicProfile;
  /** A call that expired, or that the caller cancelled, is `missed`. */
  state: 'ringing' | 'answered' | 'declined' | 'missed';
  expiresAt: string;
}

export const CallReply = z.object({ action: z.enum(['answer', 'decline', 'cancel']) });
export type CallReply = z.infer<typeof CallReply>;
