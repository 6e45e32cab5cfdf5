/** All that is ever stored or served, by extension. A browser runs none of these. */
export const CONTENT_TYPES = {
  m4a: 'audio/mp4',
  jpg: 'image/jpeg',
  png: 'image/png',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
} as const;
export type Format = keyof typeof CONTENT_TYPES;

export const fileName = (key: string, format: Format) => `${key}.${format}`;

export function splitFileName(file: string) {
  const [key, format] = file.split('.') as [string, Format];
  return { key, format };
}
