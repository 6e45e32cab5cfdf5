import type { Client } from '@farhail/core';
import type { MediaTools } from './media/types';
import type { ComponentType } from 'react';
import type { StreetMapProps } from '../components/map/canvas';

export interface SystemTools {
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSettings(): void;
  /** The buzz that tells the talker to go ahead. */
  buzz(): void;
  copyText(text: string): Promise<void>;
  /** Opens the system share sheet with `text`. Also resolves if the user dismisses the sheet. */
  shareText(text: string): Promise<void>;
}

/** All that the screens need from outside. The entry point builds it and hands it to `App`. */
export interface Services {
  /** Started by the entry point: it lives on while Android destroys and rebuilds the screens. */
  client: Client;
  system: SystemTools;
  /** Without one, pins show on the plain map. */
  StreetMap?: ComponentType<StreetMapProps>;
  media: MediaTools;
}
