import { Id } from '@farhail/protocol';
import { z } from 'zod';
import type { Principal } from '../../domain/sessions';
import { IdParams } from '../../middleware/handler';

export const MemberParams = IdParams.extend({ userId: Id.or(z.literal('me')) });

export const isOwnUserId = (userId: string, principal: Principal) =>
  userId === 'me' || userId === principal.userId;
