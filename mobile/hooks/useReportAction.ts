import type { ReportSubject } from '../components/safety';
import { useReportSheet } from '../context/reporting';
import type { SheetAction } from './useBlockAction';

export function useReportAction(): (subject: ReportSubject) => SheetAction {
  const openReportSheet = useReportSheet();
  return (subject) => ({
    icon: 'outlined-flag',
    label: 'Report',
    danger: true,
    opensSheet: true,
    run: () => openReportSheet(subject),
  });
}
