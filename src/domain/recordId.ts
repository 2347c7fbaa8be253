/**
 * Turns a random UUID into a version 7 one, which starts with `time`. Ids then sort by creation, so
 * a batch of records touches neighbouring index pages instead of one page per record.
 */
export function createTimeOrderedUuid(time: number, randomUuid: string): string {
  const timeDigits = Math.floor(time).toString(16).padStart(12, '0');
  return `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7${randomUuid.slice(15)}`;
}
