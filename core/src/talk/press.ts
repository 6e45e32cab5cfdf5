/** `cut` is any end that the finger did not choose: a call, a hidden app, the 60 s limit. */
export type Ending = 'released' | 'cancelled' | 'cut';

export type Press = ReturnType<typeof createPress>;

/** One touch of the talk button. It may end before the microphone has even opened for it. */
export function createPress(conversationId: string, now: () => number, isOnCancel: () => boolean) {
  let end!: (outcome: { how: Ending; at: number }) => void;
  let hurry!: () => void;
  const press = {
    conversationId,
    beganAt: now(),
    isOver: false,
    /** The first ending counts. */
    ended: new Promise<{ how: Ending; at: number }>((resolve) => (end = resolve)),
    /** Resolves when the microphone must stop at once, even after a release. */
    hurried: new Promise<void>((resolve) => (hurry = resolve)),
    end(how: Ending) {
      press.isOver = true;
      end({ how: isOnCancel() ? 'cancelled' : how, at: now() });
      if (how === 'cut') hurry();
    },
  };
  return press;
}
