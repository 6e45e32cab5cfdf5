import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { eq } from 'drizzle-orm';
import { reports, users, type Evidence, type EvidenceFile } from '../db/schema';
import type { Services } from '../services';
import { parseId } from './arguments';
import { CommandError } from './commandError';
import { quoteText } from './terminalText';

export async function listReports({ db }: Services) {
  const { id, createdAt, reason, targetType, targetId } = reports;
  const rows = await db
    .select({ id, createdAt, reason, targetType, targetId })
    .from(reports)
    .orderBy(createdAt);
  if (!rows.length) return ['There are no reports.'];
  return rows.map((row) =>
    [
      row.id,
      row.createdAt.toISOString(),
      row.reason.padEnd(8),
      row.targetType.padEnd(7),
      row.targetId,
    ].join('  '),
  );
}

/** Describes the account as it is now, not as it was reported. */
async function describeAccount({ db }: Services, userId: string | null) {
  const [user] = userId ? await db.select().from(users).where(eq(users.id, userId)) : [];
  if (!user) return 'a deleted account';
  return `${user.id} ${quoteText(user.email)}${user.suspensionReason ? ' (suspended)' : ''}`;
}

/** Returns an indented line for each field that has a value. */
const formatFields = (fields: Record<string, string | null>) =>
  Object.entries(fields).flatMap(([label, value]) =>
    value ? [`  ${label}: ${quoteText(value)}`] : [],
  );

function formatConversation(conversation: NonNullable<Evidence['conversation']>) {
  const { id, type, isPublic, name, description, area, ownerId } = conversation;
  if (type === 'direct') return [`Direct conversation ${id}`];
  return [
    `${isPublic ? 'Public' : 'Private'} group ${id}`,
    ...formatFields({ name, description, area, owner: ownerId }),
  ];
}

function formatMessage(message: Evidence['messages'][number]) {
  const { id, kind, createdAt, senderId, body, mediaFile, lat, lng } = message;
  const position = lat === null ? null : `${lat}, ${lng}`;
  return [
    `Message ${id} (${kind}, ${createdAt})`,
    ...formatFields({ sender: senderId, text: body, file: mediaFile, position }),
  ];
}

async function exportFiles({ store }: Services, files: EvidenceFile[], outputDirectory: string) {
  await mkdir(outputDirectory, { recursive: true, mode: 0o700 });
  const lines: string[] = [];
  for (const { sourceFile, copyKey } of files) {
    if ((await store.size(copyKey)) === null) {
      lines.push(`The media store has no copy of ${sourceFile}`);
      continue;
    }
    const outputPath = resolve(outputDirectory, sourceFile);
    await writeFile(outputPath, await store.read(copyKey), { mode: 0o600 });
    lines.push(`Saved ${outputPath}`);
  }
  return lines;
}

export async function showReport(services: Services, reportId: string, outputDirectory?: string) {
  const id = parseId(reportId);
  const [report] = await services.db.select().from(reports).where(eq(reports.id, id));
  if (!report) throw new CommandError(`There is no report ${id}.`);

  const { user, conversation, messages, files } = report.evidence;
  const lines = [
    `Report ${id} of a ${report.targetType} (${report.reason}, ${report.createdAt.toISOString()})`,
    `Reported by ${await describeAccount(services, report.reporterId)}`,
  ];
  if (user) {
    lines.push(`Reported person ${await describeAccount(services, user.id)}`);
    lines.push(...formatFields({ name: user.displayName, photo: user.avatarFile }));
  }
  if (conversation) lines.push(...formatConversation(conversation));
  lines.push(...messages.flatMap(formatMessage));
  if (outputDirectory) lines.push(...(await exportFiles(services, files, outputDirectory)));
  else if (files.length) lines.push('To save the files, add a directory to this command.');
  return lines;
}
