import { ReportRequest, type ReportReceipt } from '@farhail/protocol';
import { runInTransaction } from '../../domain/transaction';
import { copyEvidenceFiles } from '../../domain/reports/evidenceFiles';
import { mailReport } from '../../domain/reports/reportMail';
import { storeReport } from '../../domain/reports/storeReport';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const createReport = createAuthenticatedHandler(
  { body: ReportRequest },
  async ({ body, principal }, services): Promise<ReportReceipt> => {
    const { report, isDuplicate } = await runInTransaction(services, (transaction) =>
      storeReport(transaction, principal.userId, body),
    );
    if (!isDuplicate) services.tasks.run(mailReport(services, report));
    // Also for a duplicate, which completes a copy that failed.
    await copyEvidenceFiles(services.store, report.evidence);
    return { id: report.id };
  },
);
