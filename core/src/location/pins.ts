import {
  SECOND,
  SHARING,
  type PinBatch,
  type PinDetails,
  type PinPosition,
  type Position,
} from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { Device, Disposer } from '../device';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Connection } from '../net/connection';
import type { Scheduler } from '../time/scheduler';

const AGE_UPDATE_INTERVAL_MS = 10 * SECOND;

interface PinData extends Position {
  userId: string;
  displayName: string;
  avatarUrl: string | null;
  accuracyM: number;
  /** Unix milliseconds by the server's clock, like `expiresAt`. */
  updatedAt: number;
  expiresAt: number;
}

export interface Pin extends PinData {
  conversationId: string;
  ageMs: number;
  isStale: boolean;
}

export interface PinsState {
  pins: Pin[];
  status: 'loading' | 'live' | 'failed';
}

interface Subscription {
  id: number;
  /** By pin id, like `positions`. */
  details: Map<number, PinDetails>;
  positions: Map<number, PinPosition>;
}

interface Dependencies {
  device: Device;
  connection: Connection;
  scheduler: Scheduler;
}

let nextSubscriptionId = 0;

function decodePins({ details, positions }: Subscription): PinData[] {
  return [...details.values()].flatMap(([pinId, userId, displayName, avatarUrl, expirySeconds]) => {
    const position = positions.get(pinId);
    if (!position) return [];
    const [, lat, lng, accuracyM, updateSeconds] = position;
    const times = { updatedAt: updateSeconds * SECOND, expiresAt: expirySeconds * SECOND };
    return { userId, displayName, avatarUrl, lat, lng, accuracyM, ...times };
  });
}

/** The pins of one conversation. They are received only while subscribed and the app is visible. */
export function createPins(
  { device, connection, scheduler }: Dependencies,
  conversationId: string,
) {
  const state = createStore<PinsState>(() => ({ pins: [], status: 'loading' }));
  const ageTimer = scheduler.createTimer(() => publishPins(state.getState().pins));
  let subscription: Subscription | null = null;

  function publishPins(pinData: PinData[], status = state.getState().status) {
    const now = scheduler.serverNow();
    const pins = pinData
      .filter(({ expiresAt }) => expiresAt > now)
      .map((pin) => {
        const ageMs = now - pin.updatedAt;
        return { ...pin, conversationId, ageMs, isStale: ageMs > SHARING.staleAfterMs };
      });
    ageTimer.set(Math.min(AGE_UPDATE_INTERVAL_MS, ...pins.map(({ expiresAt }) => expiresAt - now)));
    state.setState({ pins, status });
  }

  function applyBatch(batch: PinBatch, acknowledge?: () => void) {
    if (batch.subscriptionId !== subscription?.id) return;
    acknowledge?.();
    const { details, positions } = subscription;
    for (const row of batch.details) details.set(row[0], row);
    for (const row of batch.positions) positions.set(row[0], row);
    for (const pinId of batch.removed) {
      details.delete(pinId);
      positions.delete(pinId);
    }

    const receivedPins = decodePins(subscription);
    const { pins, status } = state.getState();
    if (batch.isComplete || status === 'live') return publishPins(receivedPins, 'live');
    // The previous subscription's pins stay on the map until this one has loaded.
    const receivedUserIds = new Set(receivedPins.map(({ userId }) => userId));
    publishPins([...receivedPins, ...pins.filter(({ userId }) => !receivedUserIds.has(userId))]);
  }

  function closeSubscription() {
    if (subscription) connection.emit('map.close', { subscriptionId: subscription.id });
    subscription = null;
    ageTimer.clear();
  }

  async function renewSubscription() {
    closeSubscription();
    if (!device.lifecycle.isVisible()) return;
    const isOffline = connection.state.getState().status === 'offline';
    publishPins(state.getState().pins, isOffline ? 'failed' : 'loading');
    if (!connection.isOnline()) return;

    const subscriptionId = nextSubscriptionId++;
    subscription = { id: subscriptionId, details: new Map(), positions: new Map() };
    try {
      await connection.emitWithAck('map.open', { conversationId, subscriptionId });
    } catch (error) {
      logUnexpectedError(device.logger, 'Map subscription failed', error);
      if (subscription?.id === subscriptionId) state.setState({ status: 'failed' });
    }
  }

  return {
    state,

    async reload() {
      connection.connect();
      await renewSubscription();
    },

    subscribe(): Disposer {
      const disposers = [
        connection.on('location', applyBatch),
        connection.state.subscribe(() => void renewSubscription()),
        device.lifecycle.onVisibleChange(() => void renewSubscription()),
        closeSubscription,
      ];
      void renewSubscription();
      return () => disposers.forEach((dispose) => dispose());
    },
  };
}
