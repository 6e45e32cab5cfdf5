import { createContext } from 'react';

/** The code of an opened join link, kept until the user is signed in and has a profile. */
export interface PendingJoinLink {
  joinCode: string;
  clear: () => void;
}

export const PendingJoinLinkContext = createContext<PendingJoinLink | null>(null);
