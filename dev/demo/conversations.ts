import type { InterestTag } from '@farhail/protocol';
import type clips from './clips/index.json';
import { TEST_LOGINS, type DemoLogin } from './people';

export type DemoLine = [speaker: DemoLogin, content: string | { clip: keyof typeof clips }];

export interface DemoGroup {
  name: string;
  description: string;
  language?: string;
  area?: string;
  tags: InterestTag[];
  members: [owner: DemoLogin, ...others: DemoLogin[]];
  lines: DemoLine[];
}

/** It has no tags, so it is never suggested ahead of a group with people in it. */
export const ECHO_GROUP: DemoGroup = {
  name: 'Echo Test',
  description: 'Say anything, and Echo plays it back to you.',
  tags: [],
  members: ['echo'],
  lines: [['echo', { clip: 'echo' }]],
};

/** Public groups, from the one that talked longest ago. */
export const DEMO_GROUPS: DemoGroup[] = [
  ECHO_GROUP,
  {
    name: 'Wanderfreunde Köln',
    description: 'Jeden Samstag in die Eifel, mit Kamera und Hund.',
    language: 'de',
    area: 'Köln',
    tags: ['walking', 'photography', 'pets'],
    members: ['ingrid', 'piotr'],
    lines: [['ingrid', 'Treffpunkt ist um neun am Hauptbahnhof.']],
  },
  {
    name: 'Books & Bakes',
    description: 'One novel a month, and a cake to go with it.',
    language: 'en',
    area: 'Leeds',
    tags: ['books', 'cooking'],
    members: ['grace', 'yuki'],
    lines: [['grace', 'No spoilers past chapter ten, please.']],
  },
  {
    name: 'Harbour Anglers',
    description: 'Tides, bait and who is taking a boat out.',
    language: 'en',
    area: 'Whitby',
    tags: ['fishing', 'boating'],
    members: ['piotr', 'ravi', 'tomas'],
    lines: [
      ['piotr', 'High water is at 6:40 tomorrow. One seat free.'],
      ['ravi', 'Mine! I’ll bring the coffee.'],
    ],
  },
  {
    name: 'Riverside Caretakers',
    description: 'Building staff along the river lend each other tools, keys and a hand.',
    language: 'en',
    area: 'London',
    tags: ['property', 'security', 'construction'],
    members: ['piotr', 'ingrid'],
    lines: [['ingrid', 'The lift in block C is running again.']],
  },
  {
    name: 'Café Polyglot',
    description: 'Practise a language out loud, a minute at a time. Beginners welcome.',
    tags: ['languages', 'travel'],
    members: ['noor', 'tomas', 'yuki', 'grace'],
    lines: [
      ['noor', 'This week: describe your breakfast.'],
      ['tomas', 'Um café e um pastel de nata, como sempre.'],
    ],
  },
  {
    name: 'School Run Parents',
    description: 'Running late? Someone here can fetch yours too.',
    language: 'en',
    area: 'Leeds',
    tags: ['family', 'driving'],
    members: ['grace', 'piotr', 'ingrid'],
    lines: [['grace', 'Swimming ends half an hour early today.']],
  },
  {
    name: 'Powder Hounds',
    description: 'Snow reports from the first lift, and partners for the climb up.',
    language: 'en',
    area: 'Innsbruck',
    tags: ['skiing', 'climbing', 'sports'],
    members: ['yuki', 'ingrid'],
    lines: [['yuki', '30 cm overnight on the north side ❄️']],
  },
  {
    name: 'Festival Kitchen Crew',
    description: 'Cooks, runners and volunteers for the summer weekends.',
    language: 'en',
    area: 'Somerset',
    tags: ['catering', 'events', 'volunteering', 'music'],
    members: ['grace', 'ingrid', 'piotr', 'yuki'],
    lines: [
      ['grace', { clip: 'service' }],
      ['ingrid', 'Two more runners are on their way.'],
    ],
  },
  {
    name: 'Sunday Spinners',
    description: 'Easy rides and runs with a cake stop. Nobody gets dropped.',
    language: 'en',
    area: 'Bristol',
    tags: ['cycling', 'running', 'sports'],
    members: ['yuki', 'grace', 'tomas'],
    lines: [['yuki', '55 km this week, and flat, I promise.']],
  },
  {
    name: 'Night Cabs',
    description: 'Ranks, closures and company for the late shift.',
    language: 'en',
    area: 'Manchester',
    tags: ['taxi', 'driving', 'business'],
    members: ['piotr', 'tomas', 'grace'],
    lines: [
      ['piotr', { clip: 'station-rank' }],
      ['tomas', 'Four minutes away.'],
    ],
  },
  {
    name: 'Long Haul Lounge',
    description: 'Road reports and chatter from the cab.',
    language: 'en',
    tags: ['trucking', 'driving', 'logistics'],
    members: ['tomas', 'ravi', 'piotr', 'ingrid'],
    lines: [
      ['tomas', { clip: 'roadworks' }],
      ['ravi', 'Thanks, that spared me an hour.'],
    ],
  },
  {
    name: 'Vans and Trails',
    description: 'Drive out on Friday, walk all Saturday, sleep where the view is.',
    language: 'en',
    area: 'Lake District',
    tags: ['camping', 'driving', 'hiking', 'offroad', 'travel'],
    members: ['ingrid', 'tomas', 'yuki', 'noor', 'grace'],
    lines: [
      ['ingrid', { clip: 'campsite' }],
      ['tomas', 'Is the track fine without four-wheel drive?'],
      ['ingrid', 'Yes, as long as it stays dry.'],
    ],
  },
  {
    name: 'Parcel Run East',
    description: 'Dispatch and drivers on the eastern rounds.',
    language: 'en',
    area: 'Norwich',
    tags: ['logistics', 'delivery', 'driving'],
    members: ['ravi', 'marta', 'tomas', 'piotr'],
    lines: [
      ['ravi', 'Forty stops each today. Shout if you fall behind.'],
      ['tomas', { clip: 'loading-bay' }],
    ],
  },
  {
    name: 'Ridge Ramblers',
    description: 'Weekend routes, weather from the top, and lifts to the trailhead.',
    language: 'en',
    area: 'Leeds, West Yorkshire',
    tags: ['hiking', 'camping', 'climbing'],
    members: ['marta', 'ravi', 'noor', 'yuki', 'ingrid', 'tomas', 'grace'],
    lines: [
      ['marta', 'Saturday: the ridge loop, 14 km. Who’s in?'],
      ['noor', 'Me! I have three seats from the station.'],
      ['yuki', { clip: 'trailhead' }],
    ],
  },
];

interface DemoChat {
  to: DemoLogin;
  line: DemoLine;
}

/** Pairs of contacts. Echo speaks last, so each test login's Talk opens on it. */
export const DEMO_CHATS: DemoChat[] = [
  { to: 'marta', line: ['yuki', 'I still have your head torch.'] },
  { to: 'ravi', line: ['tomas', 'Can you swap Thursday with me?'] },
  { to: 'noor', line: ['ingrid', 'The lake pitch is ours until Sunday.'] },
  { to: 'ravi', line: ['noor', 'I’ll pick you up at ten past eight.'] },
  { to: 'noor', line: ['marta', 'Bring gloves, it’s windy on top.'] },
  { to: 'marta', line: ['ravi', 'Your van is fuelled and at bay one.'] },
  ...TEST_LOGINS.map((to): DemoChat => ({ to, line: ['echo', { clip: 'echo' }] })),
];
