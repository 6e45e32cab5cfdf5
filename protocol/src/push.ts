import { z } from 'zod';
import { Id } from './basics';

/** All that a push carries. It names no person and holds no content, since a vendor may relay it. */
export const PushAlert = z.object({ kind: z.enum(['clip', 'call']), conversationId: Id });
export type PushAlert = z.infer<typeof PushAlert>;

export const PUSH_TEXT = {
  clip: { title: 'Farhail', body: 'Clips are waiting. Tap to listen.' },
  call: { title: 'Farhail', body: 'A contact is calling you.' },
} as const satisfies Record<PushAlert['kind'], { title: string; body: string }>;
