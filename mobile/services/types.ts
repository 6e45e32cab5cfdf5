import type { Client, Device, StoredLogger } from '@farhail/core';
import type { MediaTools } from './media/types';
import type { ComponentType } from 'react';
import type { PressableProps, ScrollViewProps } from 'react-native';
import type { StreetMapProps } from '../components/map/canvas';

export interface SystemTools extends Pick<Device, 'triggerHaptic' | 'keepScreenAwake'> {
  /** This phone's name in the list of signed-in phones. */
  deviceName: string;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSettings(): void;
  copyText(text: string): Promise<void>;
  /** Opens the system share sheet with `text`. Also resolves if the user dismisses the sheet. */
  shareText(text: string): Promise<void>;
  /** Calls `listener` with the URL that launched the app, and with each URL opened later. */
  subscribeToLinks(listener: (url: string) => void): () => void;
}

/** Extra props, for a host whose input devices differ from a phone's. */
export interface HostProps {
  getTalkButtonProps(toggleRecording: () => void): PressableProps;
  timeline: Omit<ScrollViewProps, 'style' | 'maintainVisibleContentPosition'>;
}

/** All that the screens need from outside. The entry point builds it and hands it to `App`. */
export interface Services {
  /** Started by the entry point: it lives on while Android destroys and rebuilds the screens. */
  client: Client;
  /** The same logger as `client.logger`, with access to its stored entries. */
  logger: StoredLogger;
  system: SystemTools;
  /** Without one, pins show on the plain map. */
  StreetMap?: ComponentType<StreetMapProps>;
  media: MediaTools;
  hostProps?: HostProps;
}
