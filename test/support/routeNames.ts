import { readFileSync } from 'node:fs';

/** Every route that the navigators declare, save the one that only holds the tabs. */
export const routeNames = () =>
  ['Navigator', 'Tabs']
    .map((name) => readFileSync(`mobile/navigation/${name}.tsx`, 'utf8'))
    .flatMap((source) => source.match(/(?<=\sname=")\w+/g))
    .filter((name) => name !== 'Tabs')
    .sort();
