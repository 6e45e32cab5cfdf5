import { Camera } from 'expo-camera';
import { permissionOf } from '../permission';
import { mediaProcessor } from './mediaProcessor';
import { library } from './library';
import { Projector } from './Projector';
import type { Access, MediaTools } from './types';
import { Viewfinder } from './Viewfinder';

const camera: Access = {
  permission: () => Camera.getCameraPermissionsAsync().then(permissionOf),
  requestAccess: () => Camera.requestCameraPermissionsAsync().then(permissionOf),
};

export function createMediaTools(microphone: Access): MediaTools {
  return { library, camera, microphone, mediaProcessor, Viewfinder, Projector };
}
