import type { Submission } from '../../hooks/useInlineError';
import { InlineError, Button } from '../base';

/** A form's main pill, under the reason why its last try failed. */
export function Submit({ label, submission }: { label: string; submission: Submission }) {
  return (
    <>
      <InlineError message={submission.failure} />
      <Button label={label} busy={submission.busy} onPress={submission.submit} />
    </>
  );
}
