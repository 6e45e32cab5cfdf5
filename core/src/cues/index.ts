import { getConversationTitle } from '../conversations/conversationStore';
import { createCuePlayer } from './cuePlayer';
import { watchDeliveries, type DeliveryCueDependencies } from './deliveryCues';
import { createDrivingMode, type DrivingModeDependencies } from './drivingMode';
import {
  watchConnection,
  watchMessages,
  watchQueueEnd,
  watchRecordings,
  type StatusCueDependencies,
} from './statusCues';

type Dependencies = DeliveryCueDependencies & DrivingModeDependencies & StatusCueDependencies;

/** Starts the tones and the speech that let the user follow the session by ear. */
export function startCues(dependencies: Dependencies) {
  const cuePlayer = createCuePlayer(dependencies);
  const drivingMode = createDrivingMode(dependencies, cuePlayer);
  watchDeliveries(dependencies, cuePlayer, drivingMode);
  watchRecordings(dependencies, cuePlayer);
  watchQueueEnd(dependencies, cuePlayer);
  watchConnection(dependencies, cuePlayer);
  watchMessages(dependencies, cuePlayer);
  dependencies.sessionEvents.on('note', (notice) => {
    if (notice.kind !== 'groupActivated') return;
    const getSpeech = () => `Now talking to ${getConversationTitle(notice.conversation)}`;
    cuePlayer.enqueueCue({ key: 'destination', tone: 'message', getSpeech });
  });
}
