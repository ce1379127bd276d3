import type { Code, TagFormat } from '@domain/tags';

/** Every reader also reports codes that hold no text, which can't be tags. */
export function codeOf(
  format: TagFormat | undefined,
  value: string | null | undefined,
): Code | undefined {
  return value ? { format: format ?? 'unsupported', value } : undefined;
}
