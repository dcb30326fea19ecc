import { LIMITS } from './limits';
import type { Die, Station } from './records';
import { createUniquenessKey } from './textKeys';

function includesName(names: string[], name: string): boolean {
  return names.map(createUniquenessKey).includes(createUniquenessKey(name));
}

/** Returns the message for a `code` that one of `otherActiveDies` has. */
export function findCodeConflict(
  code: string,
  otherActiveDies: readonly Die[],
): string | undefined {
  const codes = otherActiveDies.map((die) => die.code);
  return includesName(codes, code)
    ? `An active die already has the code ${code}.`
    : undefined;
}

/** Returns the message for a `name` that one of `otherStations` has. */
export function findStationNameConflict(
  name: string,
  otherStations: readonly Station[],
): string | undefined {
  const names = otherStations.map((station) => station.name);
  return includesName(names, name)
    ? `There is already a station named ${name}.`
    : undefined;
}

/** Increments the trailing number of `code`, or appends "-2". */
function incrementCode(code: string): string {
  const digits = /\d+$/.exec(code)?.[0] ?? '';
  const suffix = digits
    ? String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0')
    : '-2';
  const prefix = Array.from(code.slice(0, code.length - digits.length));
  return prefix.slice(0, LIMITS.codeLength - suffix.length).join('') + suffix;
}

/** Returns the first code after `code` that none of `activeDies` has. */
export function suggestNextCode(
  code: string,
  activeDies: readonly Die[],
): string {
  const usedKeys = new Set(
    activeDies.map((die) => createUniquenessKey(die.code)),
  );
  let candidate = incrementCode(code);
  while (usedKeys.has(createUniquenessKey(candidate))) {
    candidate = incrementCode(candidate);
  }
  return candidate;
}
