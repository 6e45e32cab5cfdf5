import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { ReportSheet, type ReportSubject } from '../components/safety';

type OpenReportSheet = (subject: ReportSubject) => void;

const ReportingContext = createContext<OpenReportSheet | null>(null);

/** Owns the one report sheet, which outlives the card or menu that opened it. */
export function ReportingProvider({ children }: PropsWithChildren) {
  // Each opening has its own `key`, so it starts with no reason and ignores an earlier one's reply.
  const [sheet, setSheet] = useState<{ key: number; subject: ReportSubject; isOpen: boolean }>();
  const openSheet = useCallback<OpenReportSheet>(
    (subject) => setSheet((previous) => ({ key: (previous?.key ?? 0) + 1, subject, isOpen: true })),
    [],
  );
  const closeSheet = (key: number) =>
    setSheet((current) => (current?.key === key ? { ...current, isOpen: false } : current));

  return (
    <ReportingContext value={openSheet}>
      {children}
      {sheet && (
        <ReportSheet
          key={sheet.key}
          {...sheet.subject}
          open={sheet.isOpen}
          onClose={() => closeSheet(sheet.key)}
        />
      )}
    </ReportingContext>
  );
}

export function useReportSheet(): OpenReportSheet {
  const openSheet = use(ReportingContext);
  if (!openSheet) throw new Error('useReportSheet needs a ReportingProvider');
  return openSheet;
}
