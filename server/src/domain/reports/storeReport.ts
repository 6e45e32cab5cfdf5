import { ApiError, DAY, type ReportRequest, type ReportTarget } from '@farhail/protocol';
import { and, eq, gt } from 'drizzle-orm';
import { reports, type ReportRow } from '../../db/schema';
import { ago, theRow } from '../../db/sql';
import { lockPeople, type Change } from '../change';
import { collectEvidence } from './collectEvidence';

/** After this long, another report of the same target is a new report, with new evidence. */
const DUPLICATE_WINDOW_MS = DAY;

function getTargetColumns(target: ReportTarget): Pick<ReportRow, 'targetType' | 'targetId'> {
  if (target.messageId) return { targetType: 'message', targetId: target.messageId };
  if (target.userId) return { targetType: 'person', targetId: target.userId };
  if (target.conversationId) return { targetType: 'group', targetId: target.conversationId };
  throw new Error('target has no messageId, userId or conversationId');
}

/** Inserts a report, or returns the one that `request` repeats. */
export async function storeReport(change: Change, reporterId: string, request: ReportRequest) {
  const { db, limiter } = change;
  const targetColumns = getTargetColumns(request);
  // This lock also serializes concurrent repeats.
  await lockPeople(change, reporterId);
  const [duplicate] = await db
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.reporterId, reporterId),
        eq(reports.targetType, targetColumns.targetType),
        eq(reports.targetId, targetColumns.targetId),
        gt(reports.createdAt, ago(DUPLICATE_WINDOW_MS)),
      ),
    );
  if (duplicate) return { report: duplicate, isDuplicate: true };

  await limiter.spend('reports', reporterId);
  const evidence = await collectEvidence(db, reporterId, request);
  if (evidence.user?.id === reporterId)
    throw new ApiError('invalid', 'You cannot report yourself.');
  const report = await db
    .insert(reports)
    .values({ ...targetColumns, reporterId, reason: request.reason, evidence })
    .returning()
    .then(theRow);
  return { report, isDuplicate: false };
}
