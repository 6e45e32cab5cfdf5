import type { InterestTag } from '@farhail/protocol';

export interface DemoPerson {
  displayName: string;
  interestTags: InterestTag[];
}

export const DEMO_PEOPLE = {
  marta: { displayName: 'Marta Okafor', interestTags: ['hiking', 'driving', 'camping'] },
  ravi: { displayName: 'Ravi Lindqvist', interestTags: ['driving', 'logistics', 'fishing'] },
  noor: { displayName: 'Noor Haddad', interestTags: ['hiking', 'travel', 'languages'] },
  tomas: { displayName: 'Tomás Ferreira', interestTags: ['trucking', 'driving', 'offroad'] },
  yuki: { displayName: 'Yuki Tanabe', interestTags: ['cycling', 'hiking', 'climbing', 'skiing'] },
  grace: { displayName: 'Grace Mbeki', interestTags: ['catering', 'events', 'family'] },
  piotr: { displayName: 'Piotr Zielak', interestTags: ['taxi', 'property', 'boating'] },
  ingrid: { displayName: 'Ingrid Voss', interestTags: ['camping', 'volunteering', 'travel'] },
  echo: { displayName: 'Echo', interestTags: [] },
} satisfies Record<string, DemoPerson>;

export type DemoLogin = keyof typeof DEMO_PEOPLE;

/** The people offered as one-click logins. They are each other's contacts, and Echo's. */
export const TEST_LOGINS = ['marta', 'ravi', 'noor'] as const satisfies DemoLogin[];

export const getEmail = (login: DemoLogin) => `${login}@farhail.test`;

export const getFirstName = (login: DemoLogin) => DEMO_PEOPLE[login].displayName.replace(/ .*/, '');
