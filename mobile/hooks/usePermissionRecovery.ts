import type { Permission } from '@farhail/core';
import { useServices } from '../context/services';

/**
 * Returns the action for a denied permission: request it again, and open the system settings if it
 * is still denied. Android reports a dismissed prompt as denied, although it would prompt again.
 */
export function usePermissionRecovery(requestAccess: () => Promise<Permission>) {
  const { system } = useServices();
  return async () => {
    if ((await requestAccess()) === 'denied') system.openSettings();
  };
}
