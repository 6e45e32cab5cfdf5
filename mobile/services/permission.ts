import type { Permission } from '@farhail/core';
import type { PermissionResponse } from 'expo';

/** Android asks a second time after a first "Don't allow", so that one is not yet a denial. */
export function toPermission({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
