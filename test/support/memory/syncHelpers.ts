import { ApiError } from '@farhail/protocol';

export const SYNC_ROUTE = 'POST /sync';

/** Does not count the sync that follows the sign-in. */
export const countSyncRequests = (phone) =>
  phone.link.requests.filter((route) => route === SYNC_ROUTE).length - 1;

export const getConversation = (phone, id: string) => phone.session.conversationStore.find(id);

export const getCursorState = (phone, id: string) =>
  phone.session.queue.state.getState().cursorStates[id];

export function failSyncRequests(phone, failureCount = Infinity) {
  phone.link.getInjectedError = (route) =>
    route === SYNC_ROUTE && failureCount-- > 0
      ? new ApiError('unavailable', 'Try again.')
      : undefined;
}

/** Drops the server events with these names, and delivers all others at once. */
export function dropEvents(phone, ...eventNames: string[]) {
  phone.link.getEventDelaysMs = (name) => (eventNames.includes(name) ? [] : [0]);
}

/** Delays the server events with these names, and delivers all others at once. */
export function delayEvents(phone, delayMs: number, ...eventNames: string[]) {
  phone.link.getEventDelaysMs = (name) => [eventNames.includes(name) ? delayMs : 0];
}
