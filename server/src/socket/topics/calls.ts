import type { Topic } from '../topic';

export const callTopic: Topic = { events: {} };
