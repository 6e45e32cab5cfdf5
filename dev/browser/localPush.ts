import type { PushGateway } from '@farhail/core';
import type { PushAlert } from '@farhail/protocol';
import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

/** Push with no vendor: a test button delivers it, and the frame draws its notification. */
export function createLocalPush(token: string, soundTone: () => void) {
  const events = createNanoEvents<Record<'tap' | 'receive', (alert: PushAlert) => void>>();
  const tray = createStore<{ alerts: PushAlert[] }>(() => ({ alerts: [] }));
  const allBut = (kind: PushAlert['kind']) =>
    tray.getState().alerts.filter((alert) => alert.kind !== kind);

  const gateway: PushGateway = {
    register: async () => token,
    onTap: (handler) => events.on('tap', handler),
    onReceive: (handler) => events.on('receive', handler),
    dismiss: (kind) => tray.setState({ alerts: allBut(kind) }),
    show(alert) {
      tray.setState({ alerts: [...allBut(alert.kind), alert] });
      soundTone();
    },
  };

  return {
    gateway,
    tray,

    deliver(alert: PushAlert) {
      gateway.show(alert);
      events.emit('receive', alert);
    },

    tap(alert: PushAlert) {
      gateway.dismiss(alert.kind);
      events.emit('tap', alert);
    },
  };
}
