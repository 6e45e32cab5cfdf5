import type { Submission } from '../../hooks/useInlineError';
import { ErrorLine, Pill } from '../base';

/** A form's main pill, under the reason why its last try failed. */
export function Submit({ label, submission }: { label: string; submission: Submission }) {
  return (
    <>
      <ErrorLine message={submission.failure} />
      <Pill label={label} busy={submission.busy} onPress={submission.submit} />
    </>
  );
}
