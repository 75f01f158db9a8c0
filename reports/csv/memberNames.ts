import type { Member } from '@/domain/member';

import { normalizeText } from './cellText';

/** Maps each member's id to a name that no other member has in a file: a second `Ana` is `Ana (2)`. */
export function buildUniqueNames(members: Member[]): Map<string, string> {
  const usedKeys = new Set<string>();
  return new Map(
    members.map(({ id, name }) => {
      let uniqueName = name;
      for (let suffix = 2; usedKeys.has(normalizeText(uniqueName)); suffix++)
        uniqueName = `${name} (${suffix})`;
      usedKeys.add(normalizeText(uniqueName));
      return [id, uniqueName];
    }),
  );
}

/** Returns a function that finds the id of the member with a name, whatever its letter case. */
export function createNameMatcher(members: Member[]): (name: string) => string | undefined {
  const idByKey = new Map([...buildUniqueNames(members)].map(([id, name]) => [normalizeText(name), id]));
  return (name) => idByKey.get(normalizeText(name));
}
