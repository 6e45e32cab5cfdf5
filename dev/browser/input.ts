import type { HostProps } from '@farhail/mobile/services/types';

const HOLD_KEYS = [' ', 'Enter'];
const MAX_CLICK_DISTANCE_PX = 10;

/** Adapts the app to a browser's keyboard and screen readers. */
export function createBrowserHostProps(): HostProps {
  // react-native-gesture-handler treats a held Space or Enter as a pointer. The browser adds a
  // click to either key, on Space directly after `keyup`, and that click must be ignored.
  let isHoldKeyDown = false;
  addEventListener('keydown', ({ key }) => (isHoldKeyDown = HOLD_KEYS.includes(key)), true);
  addEventListener('keyup', () => setTimeout(() => (isHoldKeyDown = false)), true);

  return {
    getTalkButtonProps: (toggleRecording) => ({
      onPress({ nativeEvent }) {
        // A screen reader's click has no pointer, so its click count is 0.
        const hasNoPointer = 'detail' in nativeEvent && nativeEvent.detail === 0;
        if (hasNoPointer && !isHoldKeyDown) toggleRecording();
      },
    }),
    timeline: {
      // The keyboard can scroll only a focusable element.
      tabIndex: 0,
      // react-native-web would blur the message field on every scroll, even a programmatic one.
      keyboardDismissMode: 'none',
    },
  };
}

/** A map pin moves with the pointer that pans the map, so a browser ends the pan with a click on it. */
export function suppressClickAfterMapDrag(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), true);
  addEventListener(
    'click',
    (event) => {
      const isOnMap = event.target instanceof Element && event.target.closest('[aria-label=Map]');
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (isOnMap && event.detail > 0 && distance > MAX_CLICK_DISTANCE_PX) event.stopPropagation();
    },
    true,
  );
}
