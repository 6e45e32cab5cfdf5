import { Camera } from 'expo-camera';
import { toPermission } from '../permission';
import { mediaProcessor } from './mediaProcessor';
import { library } from './library';
import { VideoPlayback } from './VideoPlayback';
import type { Access, MediaTools } from './types';
import { CameraPreview } from './CameraPreview';

const camera: Access = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermission),
  requestAccess: () => Camera.requestCameraPermissionsAsync().then(toPermission),
};

export function createMediaTools(microphone: Access): MediaTools {
  return { library, camera, microphone, mediaProcessor, CameraPreview, VideoPlayback };
}
