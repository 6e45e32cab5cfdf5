import type { Submission } from '../../hooks/useInlineError';
import { InlineError, Button } from '../base';

/** A form's submit button, below the error of its last attempt. */
export function Submit({ label, submission }: { label: string; submission: Submission }) {
  return (
    <>
      <InlineError message={submission.failure} />
      <Button label={label} busy={submission.busy} onPress={submission.submit} />
    </>
  );
}
