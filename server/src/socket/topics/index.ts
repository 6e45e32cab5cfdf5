import { callTopic } from './calls';
import { clipTopic } from './clips';
import { locationTopic } from './location';
import { mapTopic } from './map';
import { messageTopic } from './messages';
import { speakingTopic } from './speaking';

export const topics = [messageTopic, clipTopic, speakingTopic, locationTopic, mapTopic, callTopic];

export const listeners = new Map(topics.flatMap(({ events }) => Object.entries(events)));
