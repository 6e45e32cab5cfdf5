import type { Logger } from '@farhail/core';
import { lazy, type ComponentType } from 'react';
import type { StreetMapProps } from '../../components/map/canvas';

type StreetMap = ComponentType<StreetMapProps>;

async function loadMapbox(token: string): Promise<StreetMap> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { prepareMapbox, MapboxMap } = require('./MapboxMap') as typeof import('./MapboxMap');
  await prepareMapbox(token);
  return MapboxMap;
}

/** Mapbox starts only when a map is first opened. If it cannot, the plain map stays. */
export function createStreetMap(
  setting: string | undefined,
  logger: Logger,
): StreetMap | undefined {
  const token = setting?.trim();
  if (!token) return undefined;
  return lazy(async () => {
    try {
      return { default: await loadMapbox(token) };
    } catch (error) {
      logger.error('Mapbox could not start', { error });
      return { default: () => null };
    }
  });
}
