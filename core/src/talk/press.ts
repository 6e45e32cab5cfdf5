/** `interrupted` is any end that the user did not choose: a call, backgrounding, `CLIP.maxMs`. */
export type PressEndReason = 'released' | 'cancelled' | 'interrupted';

interface PressEnd {
  reason: PressEndReason;
  endedAt: number;
}

export type Press = ReturnType<typeof createPress>;

/** One press of the talk button. It may end before the microphone has opened. */
export function createPress(conversationId: string, now: () => number, isOnCancel: () => boolean) {
  let resolveEnded!: (end: PressEnd) => void;
  let forceStop!: () => void;
  const press = {
    conversationId,
    beganAt: now(),
    hasEnded: false,
    /** Resolves on the first call of `end`. */
    ended: new Promise<PressEnd>((resolve) => (resolveEnded = resolve)),
    /** Resolves when the microphone must stop without post-roll, even after a release. */
    forceStopRequested: new Promise<void>((resolve) => (forceStop = resolve)),
    end(reason: PressEndReason) {
      press.hasEnded = true;
      resolveEnded({ reason: isOnCancel() ? 'cancelled' : reason, endedAt: now() });
      if (reason === 'interrupted') forceStop();
    },
  };
  return press;
}
