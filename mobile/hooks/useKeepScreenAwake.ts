import { useEffect } from 'react';
import { useServices } from '../context/services';

/** Disables auto-lock while `isActive` is true. Any number of components may do so at once. */
export function useKeepScreenAwake(isActive: boolean): void {
  const { system } = useServices();
  useEffect(() => (isActive ? system.keepScreenAwake() : undefined), [isActive, system]);
}
