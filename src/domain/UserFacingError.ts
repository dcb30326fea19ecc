/** A refusal whose message is written for the user and shown unchanged. */
export class UserFacingError extends Error {}

/** Throws `conflict`, the result of a find…Conflict function, if it is set. */
export function assertNoConflict(conflict: string | undefined): void {
  if (conflict) {
    throw new UserFacingError(conflict);
  }
}
