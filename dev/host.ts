import type { Services } from '@farhail/mobile/services/types';
import type { ComponentType, PropsWithChildren } from 'react';

/** Where the app runs during development: the services it gets, and the tools drawn around it. */
export interface Host {
  services: Services;
  DevWrapper: ComponentType<PropsWithChildren>;
}

export type OpenHost = (serverUrl: string) => Promise<Host>;
