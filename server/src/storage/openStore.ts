import type { Settings } from '../settings';
import { openDiskStore } from './diskStore';
import { openS3Store } from './s3Store';

export function openStore(settings: Settings) {
  if (!('S3_BUCKET' in settings)) return openDiskStore(settings.MEDIA_DIR);
  return openS3Store({
    endpoint: settings.S3_ENDPOINT,
    bucket: settings.S3_BUCKET,
    accessKey: settings.S3_ACCESS_KEY,
    secretKey: settings.S3_SECRET_KEY,
    region: settings.S3_REGION,
  });
}
