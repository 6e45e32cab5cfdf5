import type { Disposer, Microphone } from '@farhail/core';
import type { ComponentType, Ref } from 'react';

export type MediaAssetKind = 'photo' | 'video';

/** A photo or video as it was picked or captured: always a copy that the app may delete. */
export interface MediaAsset {
  kind: MediaAssetKind;
  uri: string;
  source: 'library' | 'camera';
  /** As reported by the library. */
  mimeType?: string;
}

export interface Size {
  width: number;
  height: number;
}

export interface Picture extends Size {
  uri: string;
}

export interface ConversionJob {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Measures and converts files. Each output is a new file, without the original's metadata. */
export interface MediaProcessor {
  getSizeInBytes(uri: string): Promise<number>;
  /** `fit` is given the upright size. Transparency is kept. */
  reencodeImage(uri: string, fit: (size: Size) => Size): Promise<Picture & { contentType: string }>;
  /** A video's first frame, upright, as a JPEG. Rejects if the file has no picture. */
  extractPosterFrame(uri: string): Promise<Picture>;
  /** Like `compress`, only for a file that gave a poster: iOS hangs or crashes on any other. */
  getDurationMs(uri: string): Promise<number>;
  /** Makes an MP4. */
  compress(uri: string, job: ConversionJob): Promise<string>;
  discard(uri: string): void;
}

export type Access = Pick<Microphone, 'getPermission' | 'requestAccess'>;

export interface CameraHandle {
  takePhoto(): Promise<string>;
  /** Records until `stop` is aborted or a video's limits are reached. */
  recordVideo(stop: AbortSignal): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  kind: MediaAssetKind;
  facing: 'back' | 'front';
  hasSound: boolean;
  onReady: () => void;
  onFailure: (error: Error) => void;
}

export interface VideoPlaybackProps {
  uri: string;
  /** Called when playback starts. The returned disposer is called when it stops. */
  requestAudioFocus: (pause: () => void) => Disposer;
  onFailure: (error: Error) => void;
}

export interface MediaTools {
  library: Access & {
    /** Null if the user chose nothing. */
    pick(kinds: MediaAssetKind[]): Promise<MediaAsset | null>;
  };
  camera: Access;
  microphone: Access;
  mediaProcessor: MediaProcessor;
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Plays a video as soon as it can, with the system's controls. */
  VideoPlayback: ComponentType<VideoPlaybackProps>;
}
