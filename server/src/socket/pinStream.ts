import type { PinBatch, PinDetails, PinPosition } from '@farhail/protocol';
import type { MapPin } from '../domain/mapPins';

// A clip waits behind one batch at most. The limit adapts, so that a batch takes about this long.
const TARGET_BATCH_DURATION_MS = 300;
const MIN_BATCH_BYTES = 1500;
const MAX_BATCH_BYTES = 16_000;

export type PinStream = ReturnType<typeof createPinStream>;
type PinChanges = Omit<PinBatch, 'subscriptionId'>;

interface SentPin {
  pinId: number;
  pin: MapPin;
  batchNumber: number;
}

const hasSameDetails = (pin: MapPin, sent?: MapPin) =>
  pin.displayName === sent?.displayName &&
  pin.avatarUrl === sent.avatarUrl &&
  pin.expiresAtUnixSeconds === sent.expiresAtUnixSeconds;

const hasSamePosition = (pin: MapPin, sent?: MapPin) =>
  pin.updatedAtUnixSeconds === sent?.updatedAtUnixSeconds &&
  pin.lat === sent.lat &&
  pin.lng === sent.lng &&
  pin.accuracyM === sent.accuracyM;

function toDetails(pinId: number, pin: MapPin): PinDetails {
  return [pinId, pin.userId, pin.displayName, pin.avatarUrl, pin.expiresAtUnixSeconds];
}

function toPosition(pinId: number, pin: MapPin): PinPosition {
  return [pinId, pin.lat, pin.lng, pin.accuracyM, pin.updatedAtUnixSeconds];
}

/** Appends `row` to `rows`, and returns its size as JSON. */
function appendRow<Row>(rows: Row[], row: Row): number {
  rows.push(row);
  return Buffer.byteLength(JSON.stringify(row));
}

/**
 * Sends one open map the difference between the current pins and those it has. Only one batch is
 * unacknowledged at a time, so a slow link skips positions and never builds up a backlog.
 */
export function createPinStream(emitBatch: (changes: PinChanges, onAck: () => void) => void) {
  const sentPins = new Map<string, SentPin>();
  let currentPins: MapPin[] = [];
  let nextPinId = 0;
  let batchCount = 0;
  let batchLimitBytes = MIN_BATCH_BYTES;
  let wasComplete = false;
  let isAwaitingAck = false;
  let isClosed = false;

  function takeRemovedPinIds(): number[] {
    const currentUserIds = new Set(currentPins.map(({ userId }) => userId));
    const removed = [...sentPins.values()].filter(({ pin }) => !currentUserIds.has(pin.userId));
    for (const { pin } of removed) sentPins.delete(pin.userId);
    return removed.map(({ pinId }) => pinId);
  }

  /** Returns new pins first and then the least recently sent, so that none starves. */
  function getChangedPins(): MapPin[] {
    const getBatchNumber = ({ userId }: MapPin) => sentPins.get(userId)?.batchNumber ?? -1;
    return currentPins
      .filter((pin) => {
        const sent = sentPins.get(pin.userId)?.pin;
        return !hasSameDetails(pin, sent) || !hasSamePosition(pin, sent);
      })
      .sort((first, second) => getBatchNumber(first) - getBatchNumber(second));
  }

  function sendNextBatch() {
    if (isAwaitingAck || isClosed) return;
    const removed = takeRemovedPinIds();
    const details: PinDetails[] = [];
    const positions: PinPosition[] = [];
    let byteCount = 0;
    for (const pin of getChangedPins()) {
      if (byteCount >= batchLimitBytes) break;
      const sent = sentPins.get(pin.userId);
      const pinId = sent?.pinId ?? nextPinId++;
      if (!hasSameDetails(pin, sent?.pin)) byteCount += appendRow(details, toDetails(pinId, pin));
      if (!hasSamePosition(pin, sent?.pin))
        byteCount += appendRow(positions, toPosition(pinId, pin));
      sentPins.set(pin.userId, { pinId, pin, batchNumber: batchCount });
    }
    if (wasComplete && byteCount === 0 && removed.length === 0) return;

    const isComplete = sentPins.size === currentPins.length;
    const sentAt = performance.now();
    wasComplete = isComplete;
    batchCount += 1;
    isAwaitingAck = true;
    emitBatch({ details, positions, removed, isComplete }, () =>
      handleAck(byteCount, performance.now() - sentAt),
    );
  }

  function handleAck(byteCount: number, roundTripMs: number) {
    const targetBytes = (byteCount * TARGET_BATCH_DURATION_MS) / Math.max(roundTripMs, 1);
    batchLimitBytes = Math.min(Math.max(targetBytes, MIN_BATCH_BYTES), MAX_BATCH_BYTES);
    isAwaitingAck = false;
    sendNextBatch();
  }

  return {
    setPins(pins: MapPin[]) {
      currentPins = pins;
      sendNextBatch();
    },

    close() {
      isClosed = true;
    },
  };
}
