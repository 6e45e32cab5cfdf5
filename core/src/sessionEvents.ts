import type { Conversation, DeletedMessages, Message } from '@farhail/protocol';
import type { Emitter } from 'nanoevents';
import type { StallReason } from './listening/clipPlayback';
import type { SenderFields } from './profileChanges';

/** A transient notice for the user. The UI formats its text. */
export type UserNotice =
  | { kind: 'tooShort' }
  | { kind: 'recorderFailed' }
  /** The microphone delivered only digital silence. The clip is still sent. */
  | { kind: 'silentClip' }
  /** A recorded clip could not be stored, most likely because the phone is full. */
  | { kind: 'clipNotStored' }
  /** A message that the user deleted from the outbox had already reached the server. */
  | { kind: 'alreadySent' }
  /** A message that the user retried has failed again. `reason` is user text. */
  | { kind: 'retryFailed'; reason: string }
  | { kind: 'unplayable'; senderName: string; conversationId: string }
  /** A clip that the user tapped cannot play for a temporary `reason`. */
  | { kind: 'replayStalled'; reason: StallReason }
  /** The user's location share ended because its group turned public. */
  | { kind: 'shareCleared'; conversation: Conversation }
  /** The first private group that the user was added to became the active conversation. */
  | { kind: 'groupActivated'; conversation: Conversation }
  | { kind: 'removed' | 'deleted'; conversation: Conversation };

/** Events between the session's modules and the UI. */
export type SessionEventEmitter = Emitter<{
  notice: (notice: UserNotice) => void;
  /** Live messages of one conversation, own ones too: each once, in order. */
  messages: (conversationId: string, messages: Message[]) => void;
  /** A sync moved the conversation's cursor past messages that `messages` did not carry. */
  messagesMissed: (conversationId: string) => void;
  /** Messages were deleted for everyone. It can repeat, and can precede the messages themselves. */
  messagesDeleted: (deleted: DeletedMessages) => void;
  /** The server has reported the current names and avatars of these users. */
  senders: (senders: SenderFields[]) => void;
  /** The server has one of this phone's messages. */
  sent: (message: Message) => void;
  /** The microphone has closed without a release or a cancel. */
  recordingInterrupted: () => void;
  /** A clip played to its end, from the queue or as a replay. */
  clipHeard: (clip: Pick<Message, 'id' | 'conversationId' | 'seq' | 'senderId'>) => void;
}>;
