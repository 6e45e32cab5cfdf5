import { eq, isNull } from 'drizzle-orm';
import { reports, type ReportRow } from '../../db/schema';
import { DependencyError } from '../../errors';
import type { Services } from '../../services';

/** The mail holds no user content, so that evidence never leaves the server. */
export async function mailReport(
  { db, mailer, supportEmail }: Services,
  { id, reason }: Pick<ReportRow, 'id' | 'reason'>,
) {
  await mailer
    .send({ to: supportEmail, subject: 'Farhail report', text: `Report: ${id}\nReason: ${reason}` })
    .catch(DependencyError.createRethrower('mail server'));
  await db.update(reports).set({ mailedAt: new Date() }).where(eq(reports.id, id));
}

/** Sends the mails that failed earlier, and stops at the first that fails again. */
export async function retryReportMails(services: Services) {
  const unmailedReports = await services.db
    .select({ id: reports.id, reason: reports.reason })
    .from(reports)
    .where(isNull(reports.mailedAt))
    .orderBy(reports.createdAt);
  for (const report of unmailedReports) {
    if (services.tasks.isStopping()) return;
    await mailReport(services, report);
  }
}
