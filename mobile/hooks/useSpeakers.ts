import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';

const NO_SPEAKERS: string[] = [];

/** The ids of the others who are holding the button in a conversation, in the order they began. */
export const useSpeakers = (conversationId: string): string[] =>
  useStore(useClientSession().speakers, (speakers) => speakers[conversationId] ?? NO_SPEAKERS);
