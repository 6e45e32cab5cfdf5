import { callTopic } from './calls';
import { clipTopic } from './clips';
import { heardTopic } from './heard';
import { locationTopic } from './location';
import { mapTopic } from './map';
import { messageTopic } from './messages';
import { presenceTopic } from './presence';
import { speakingTopic } from './speaking';

export const topics = [
  messageTopic,
  clipTopic,
  speakingTopic,
  locationTopic,
  mapTopic,
  callTopic,
  heardTopic,
  presenceTopic,
];

export const eventHandlers = new Map(topics.flatMap(({ events }) => Object.entries(events)));
