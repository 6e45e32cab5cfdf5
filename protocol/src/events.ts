import { z } from 'zod';
import { Id, type WireBytes } from './basics';
import type { QuickCall } from './calls';
import type {
  Conversation,
  ConversationMetadata,
  ConversationRemoval,
  ReadPosition,
  Speaking,
} from './conversations';
import type { ApiErrorBody } from './errors';
import type { LocationUpdate, MapCloseRequest, MapOpenRequest, PinBatch } from './location';
import type { UploadChunk, SlotDiscard } from './media';
import type { MemberListChange } from './members';
import type { Ack, HiddenMessage, Message, SendRequest } from './messages';
import type { Account, PublicProfile } from './people';
import type { Presence, PresenceRequest } from './presence';
import type { ClipReceipts, HeardClips, HeardRequest } from './receipts';
import type { MessageDeletion } from './sync';

/** A live message. `clip` is inline if it fits the listener's window; `skipReceipt` waives `received`. */
export type MessageEventPayload =
  (Message & { clip?: WireBytes; skipReceipt?: true }) | HiddenMessage;

export const Receipt = z.object({ messageId: Id });
export type Receipt = z.infer<typeof Receipt>;

export const Visibility = z.object({ visible: z.boolean() });
export type Visibility = z.infer<typeof Visibility>;

/** Any client event but `send` may pass a Socket.IO callback to receive its result. */
export type AckCallback = (result: { error?: ApiErrorBody }) => void;

export interface ClientEvents {
  /** Answered by `ack`. One socket's sends are handled in the order they arrive. */
  send: (request: SendRequest) => void;
  piece: (chunk: UploadChunk, callback?: AckCallback) => void;
  /** Deletes an upload slot and its chunks, as after a cancelled or too-short recording. */
  discard: (slot: SlotDiscard, callback?: AckCallback) => void;
  /** Confirms someone else's voice message: no push for it, and its bytes leave the window. */
  received: (receipt: Receipt, callback?: AckCallback) => void;
  /** The callback follows the commit. Ids that the principal did not receive as clips are ignored. */
  heard: (request: HeardRequest, callback?: AckCallback) => void;
  /** Subscribes this socket to `presence`, replacing its previous subscription. */
  'presence.watch': (request: PresenceRequest, callback?: AckCallback) => void;
  read: (position: ReadPosition, callback?: AckCallback) => void;
  'member.speaking': (state: Speaking, callback?: AckCallback) => void;
  /** A socket starts as visible. One that is not gets no `member.speaking`, and all else as usual. */
  visibility: (state: Visibility, callback?: AckCallback) => void;
  'location.update': (update: LocationUpdate, callback?: AckCallback) => void;
  /** Subscribes this socket to one conversation's pins, replacing its previous subscription. */
  'map.open': (request: MapOpenRequest, callback?: AckCallback) => void;
  'map.close': (request: MapCloseRequest, callback?: AckCallback) => void;
}

export interface ServerEvents {
  /** Whatever is committed after this event is delivered live. Live events can also precede it. */
  welcome: (event: { serverTime: string; user: Account; blockedIds: string[] }) => void;
  /** Live events may have been lost, so the client must sync as after a reconnect. */
  resync: () => void;
  ack: (ack: Ack) => void;
  /** Goes to every member's phones, the sender's too. */
  message: (payload: MessageEventPayload) => void;
  'message.deleted': (deletion: MessageDeletion) => void;
  'member.speaking': (state: Speaking & { userId: string }) => void;
  /** Your own view of a conversation is new or changed: joined, role, mute, notice, canSend. */
  conversation: (conversation: Conversation) => void;
  /** A group's details, members or roles changed. */
  'conversation.changed': (metadata: ConversationMetadata) => void;
  'conversation.gone': (removal: ConversationRemoval) => void;
  /** Sent only to a socket whose session fetched that member list while it was connected. */
  'members.changed': (change: MemberListChange) => void;
  /** Another of your phones read up to `seq`. */
  read: (position: Required<ReadPosition>) => void;
  /** To an account with several phones: one of them played these clips to their end. */
  heard: (clips: HeardClips) => void;
  /** To the sender of a clip that gained listeners. */
  receipts: (receipts: ClipReceipts & { messageId: string }) => void;
  /** After `presence.watch`, and then whenever a periodic refresh finds a change. */
  presence: (presence: Presence) => void;
  account: (user: Account) => void;
  /** A profile changed. Sent to the members of its conversations, its owner included. */
  'user.changed': (profile: PublicProfile) => void;
  /** Another account was deleted. Sent to the members of its conversations and to its blockers. */
  'user.deleted': (event: { userId: string }) => void;
  'contacts.changed': () => void;
  'blocks.changed': (blocks: { blockedIds: string[] }) => void;
  /** To a socket with an open map. The next batch is sent only after `acknowledge`. */
  location: (batch: PinBatch, acknowledge: () => void) => void;
  /** To the sharer's phones, and after `welcome` for each share of the account's other phones. */
  'location.started': (event: { conversationId: string }) => void;
  /** To the sharer's phones. */
  'location.ended': (share: { conversationId: string; userId: string }) => void;
  /** To those who were sharing: the group turned public, which ended every share in it. */
  'location.cleared': (event: { conversationId: string }) => void;
  /** To both people at each change, and after `welcome` while a call still rings. */
  call: (call: QuickCall) => void;
}
