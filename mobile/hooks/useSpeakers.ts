import { useStore } from 'zustand';
import { useRadio } from '../context/radio';

const NOBODY: string[] = [];

/** The ids of the others who are holding the button in a conversation, in the order they began. */
export const useSpeakers = (conversationId: string): string[] =>
  useStore(useRadio().speakers, (speakers) => speakers[conversationId] ?? NOBODY);
