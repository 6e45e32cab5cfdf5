import { AccessibilityInfo } from 'react-native';

let postponed: Set<string> | null = null;

/** Has the screen reader say something. Use this and no live region, which would talk into a clip. */
export function announce(text: string) {
  if (postponed) postponed.add(text);
  else AccessibilityInfo.announceForAccessibility(text);
}

export function postponeAnnouncements() {
  postponed ??= new Set();
}

export function resumeAnnouncements() {
  const waiting = [...(postponed ?? [])];
  postponed = null;
  if (waiting.length) announce(waiting.join('\n'));
}
