import { ReportRequest, type ReportReceipt } from '@farhail/protocol';
import { commit } from '../../domain/change';
import { copyEvidenceFiles } from '../../domain/reports/evidenceFiles';
import { mailReport } from '../../domain/reports/reportMail';
import { storeReport } from '../../domain/reports/storeReport';
import { handler } from '../../middleware/handler';

export const createReport = handler(
  { body: ReportRequest },
  async ({ body, caller }, services): Promise<ReportReceipt> => {
    const { report, isDuplicate } = await commit(services, (change) =>
      storeReport(change, caller.userId, body),
    );
    if (!isDuplicate) services.tasks.run(mailReport(services, report));
    // Also for a duplicate, which completes a copy that failed.
    await copyEvidenceFiles(services.store, report.evidence);
    return { id: report.id };
  },
);
