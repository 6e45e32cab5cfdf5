import type { MessageKind } from '@farhail/protocol';
import type { ComponentType } from 'react';
import type { BubbleProps } from './Bubble';
import { LocationBubble } from './LocationBubble';
import { PictureBubble } from './PictureBubble';
import { TextBubble } from './TextBubble';
import { VoiceBubble } from './VoiceBubble';

export const BUBBLES: Record<MessageKind, ComponentType<BubbleProps>> = {
  voice: VoiceBubble,
  text: TextBubble,
  photo: PictureBubble,
  video: PictureBubble,
  location: LocationBubble,
};
