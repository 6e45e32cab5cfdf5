import { z } from 'zod';
import { Id } from './basics';
import { DAY } from './limits';

export const REPORT_RETENTION_MS = 30 * DAY;

export const ReportReason = z.enum(
  ['spam', 'abuse', 'sexual', 'violence', 'other'],
  'Choose a reason for the report.',
);
export type ReportReason = z.infer<typeof ReportReason>;

/** The first id present names what is reported: a message, a person or a group. */
export const ReportRequest = z
  .object({
    reason: ReportReason,
    messageId: Id.optional(),
    userId: Id.optional(),
    conversationId: Id.optional(),
  })
  .refine(
    ({ messageId, userId, conversationId }) => messageId ?? userId ?? conversationId,
    'Choose a message, a person or a group to report.',
  );
export type ReportRequest = z.infer<typeof ReportRequest>;

export type ReportTarget = Omit<ReportRequest, 'reason'>;

export interface ReportReceipt {
  id: string;
}

export interface ServerInfo {
  supportEmail: string;
}
