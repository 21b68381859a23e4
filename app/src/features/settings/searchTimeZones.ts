import { TIME_ZONES } from './timeZones';

/** Keeps only letters, without case or accents, so that "São Paulo" matches "America/Sao_Paulo". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s_/.-]/g, '')
    .toLowerCase();
}

/** Lists the zones whose name contains `searchText`, with `preferredTimeZones` first. */
export function searchTimeZones(searchText: string, preferredTimeZones: string[]): string[] {
  const normalizedText = normalizeSearchText(searchText);
  return [...new Set([...preferredTimeZones, ...TIME_ZONES])].filter((timeZone) =>
    normalizeSearchText(timeZone).includes(normalizedText),
  );
}

/** "America/New_York" gives "New York, America". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
}
