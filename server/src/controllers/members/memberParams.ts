import { Id } from '@farhail/protocol';
import { z } from 'zod';
import type { Caller } from '../../domain/sessions';
import { IdParams } from '../../middleware/handler';

export const MemberParams = IdParams.extend({ userId: Id.or(z.literal('me')) });

export const isOneself = (userId: string, caller: Caller) =>
  userId === 'me' || userId === caller.userId;
