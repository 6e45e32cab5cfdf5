import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmSheet } from '../base';

export function DiscardSheet({ guard }: { guard: LeaveGuard }) {
  return (
    <ConfirmSheet
      open={guard.isAsking}
      onClose={guard.stay}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      onConfirm={guard.discard}
    />
  );
}
