import { pickMonogramColor } from './avatarColor';
import { getMonogram } from './monogram';
import { formatAge, formatDayLabel, formatMinutesSeconds } from './time';

test.each([
  ['fleet north team', 'FT'],
  ['Northern Fleet Depot 2', 'N2'],
  ['(Night) - shift', 'NS'],
  ['O\u0308tztal Café', 'O\u0308C'],
  ['Иван Петров', 'ИП'],
  ['👨‍👩‍👧 Family', '👨‍👩‍👧'],
  ['🇳🇴 Oslo', '🇳🇴'],
  ['王 小明', '王'],
  ['محمد الأحمد', 'م'],
  ['किरण राव', 'कि'],
  ['!?', '#'],
])('the avatar of "%s" shows %s', (name, monogram) => {
  expect(getMonogram(name)).toBe(monogram);
});

test('numbered names get different avatar colours', () => {
  const colors = [11, 12, 13].map((number) => pickMonogramColor(`Northern Fleet Depot ${number}`));
  expect(new Set(colors).size).toBe(3);
});

test('a clip just short of a minute reads 1:00, and the shortest one 0:01', () => {
  expect([59_800, 3100, 500].map(formatMinutesSeconds)).toEqual(['1:00', '0:03', '0:01']);
});

test('a clip has an age only once it is a minute old, and a day ends at midnight', () => {
  const createdAt = new Date(2027, 0, 6, 23, 59, 30);
  const getArgumentsAfter = (seconds) => [
    createdAt.toISOString(),
    createdAt.getTime() + seconds * 1000,
  ];
  expect([formatAge(...getArgumentsAfter(59)), formatAge(...getArgumentsAfter(170))]).toEqual([
    null,
    '2 minutes ago',
  ]);
  expect([
    formatDayLabel(...getArgumentsAfter(29)),
    formatDayLabel(...getArgumentsAfter(31)),
  ]).toEqual(['Today', 'Yesterday']);
});
