import { VideoPlayback } from '@farhail/mobile/services/media/VideoPlayback';
import type { Access, MediaTools } from '@farhail/mobile/services/media/types';
import { Camera, type PermissionResponse } from 'expo-camera';
import { BrowserCameraPreview } from './BrowserCameraPreview';
import { browserMediaProcessor } from './mediaProcessor';
import { browserLibrary } from './library';

// On the web the library says that it can always ask again, though a browser asks only once.
const PERMISSIONS = { granted: 'granted', denied: 'denied', undetermined: 'undetermined' } as const;
const toPermission = ({ status }: PermissionResponse) => PERMISSIONS[status];

export const createBrowserMediaTools = (microphone: Access): MediaTools => ({
  library: browserLibrary,
  camera: {
    getPermission: () => Camera.getCameraPermissionsAsync().then(toPermission),
    requestAccess: () => Camera.requestCameraPermissionsAsync().then(toPermission),
  },
  microphone,
  mediaProcessor: browserMediaProcessor,
  CameraPreview: BrowserCameraPreview,
  VideoPlayback,
});
