import type { Services } from '../services';
import { CommandError } from './commandError';
import {
  allowPublicGroup,
  deleteMessageAsOperator,
  makeGroupPrivate,
  restoreAccount,
  suspendAccount,
} from './moderation';
import { listReports, showReport } from './reports';

interface Command {
  name: string;
  /** An optional parameter is in square brackets. */
  parameters: string[];
  description: string;
  /** Resolves with the lines to print. */
  run: (services: Services, ...args: string[]) => Promise<string[]>;
}

const COMMANDS: Command[] = [
  { name: 'reports', parameters: [], description: 'List reports, oldest first', run: listReports },
  {
    name: 'report',
    parameters: ['ID', '[DIRECTORY]'],
    description: 'Show a report, and save its files in DIRECTORY',
    run: showReport,
  },
  {
    name: 'delete-message',
    parameters: ['ID'],
    description: 'Delete a message for everyone',
    run: deleteMessageAsOperator,
  },
  {
    name: 'make-private',
    parameters: ['ID'],
    description: 'Make a group private, and keep it so',
    run: makeGroupPrivate,
  },
  {
    name: 'allow-public',
    parameters: ['ID'],
    description: 'Let its owner make that group public again',
    run: allowPublicGroup,
  },
  {
    name: 'suspend',
    parameters: ['ID_OR_EMAIL', '["REASON"]'],
    description: 'Sign an account out, and show REASON at its sign-in',
    run: suspendAccount,
  },
  {
    name: 'restore',
    parameters: ['ID_OR_EMAIL'],
    description: 'End a suspension',
    run: restoreAccount,
  },
];

export const USAGE = [
  'Usage: npm run admin -- COMMAND',
  ...COMMANDS.map(
    ({ name, parameters, description }) =>
      `  ${[name, ...parameters].join(' ').padEnd(32)}${description}`,
  ),
].join('\n');

/** Throws the usage text unless a command `name` takes `argumentCount` arguments. */
export function getCommand(name: string, argumentCount: number): Command {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) throw new CommandError(USAGE);
  const { parameters } = command;
  const requiredCount = parameters.filter((parameter) => !parameter.startsWith('[')).length;
  if (argumentCount < requiredCount || argumentCount > parameters.length)
    throw new CommandError(USAGE);
  return command;
}
