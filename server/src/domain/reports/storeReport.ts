import { ApiError, DAY, type ReportRequest, type ReportTarget } from '@farhail/protocol';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { reports, type ReportRow } from '../../db/schema';
import { subtractFromNow, getOnlyRow } from '../../db/sql';
import { lockUsers, type TransactionContext } from '../transaction';
import { collectEvidence, listEvidenceMessages } from './collectEvidence';

/** After this long, another report of the same target is a new report, with new evidence. */
const DUPLICATE_WINDOW_MS = DAY;

function getTargetColumns(target: ReportTarget): Pick<ReportRow, 'targetType' | 'targetId'> {
  if (target.messageId) return { targetType: 'message', targetId: target.messageId };
  if (target.userId) return { targetType: 'person', targetId: target.userId };
  if (target.conversationId) return { targetType: 'group', targetId: target.conversationId };
  throw new Error('target has no messageId, userId or conversationId');
}

/** Returns a recent report with the same target and reason, unless `request` would add a message. */
async function findDuplicateReport(db: Database, reporterId: string, request: ReportRequest) {
  const { targetType, targetId } = getTargetColumns(request);
  const [latestReport] = await db
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.reporterId, reporterId),
        eq(reports.targetType, targetType),
        eq(reports.targetId, targetId),
        eq(reports.reason, request.reason),
        gt(reports.createdAt, subtractFromNow(DUPLICATE_WINDOW_MS)),
      ),
    )
    .orderBy(desc(reports.createdAt))
    .limit(1);
  if (!latestReport) return undefined;

  const reportedIds = latestReport.evidence.messages.map(({ id }) => id);
  const currentMessages = await listEvidenceMessages(db, reporterId, request);
  return currentMessages.every(({ id }) => reportedIds.includes(id)) ? latestReport : undefined;
}

/** Inserts a report, or returns the one that `request` repeats. */
export async function storeReport(
  transaction: TransactionContext,
  reporterId: string,
  request: ReportRequest,
) {
  const { db, limiter } = transaction;
  // This lock also serializes concurrent repeats.
  await lockUsers(transaction, reporterId);
  const duplicate = await findDuplicateReport(db, reporterId, request);
  if (duplicate) return { report: duplicate, isDuplicate: true };

  await limiter.consumeQuota('reports', reporterId);
  const evidence = await collectEvidence(db, reporterId, request);
  if (evidence.user?.id === reporterId)
    throw new ApiError('invalid', 'You cannot report yourself.');
  const report = await db
    .insert(reports)
    .values({ ...getTargetColumns(request), reporterId, reason: request.reason, evidence })
    .returning()
    .then(getOnlyRow);
  return { report, isDuplicate: false };
}
