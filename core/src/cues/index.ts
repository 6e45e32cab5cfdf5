import { createCuePlayer } from './cuePlayer';
import { watchDeliveries, type DeliveryCueDependencies } from './deliveryCues';
import { watchDestination, type DestinationCueDependencies } from './destinationCues';
import { createDrivingMode, type DrivingModeDependencies } from './drivingMode';
import {
  watchConnection,
  watchMessages,
  watchQueueEnd,
  watchRecordings,
  type StatusCueDependencies,
} from './statusCues';

type Dependencies = DeliveryCueDependencies &
  DestinationCueDependencies &
  DrivingModeDependencies &
  StatusCueDependencies;

/** Starts the tones and the speech that let the user follow the session by ear. */
export function startCues(dependencies: Dependencies) {
  const cuePlayer = createCuePlayer(dependencies);
  const drivingMode = createDrivingMode(dependencies, cuePlayer);
  watchDeliveries(dependencies, cuePlayer, drivingMode);
  watchDestination(dependencies, cuePlayer, drivingMode);
  watchQueueEnd(dependencies, cuePlayer, drivingMode);
  watchRecordings(dependencies, cuePlayer);
  watchConnection(dependencies, cuePlayer);
  watchMessages(dependencies, cuePlayer);
}
