import type { Topic } from '../topic';

export const locationTopic: Topic = { events: {} };
