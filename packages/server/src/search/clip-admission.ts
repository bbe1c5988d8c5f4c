import { ApiError } from '../http/api-error';

/** Running and waiting clips. A full queue drains within a few seconds. */
export const MAX_CLIPS_PER_WORKER = 16;
export const RETRY_AFTER_SECONDS = 2;

/** Runs `operation` if there is capacity for it, and otherwise throws `server_busy` at once. */
export type AdmitClip = <Result>(
  familyId: string,
  operation: () => Promise<Result>,
) => Promise<Result>;

/** One family gets at most half of the capacity, so that its retries cannot lock out the others. */
export function createClipAdmission(workerCount: number): AdmitClip {
  const capacity = workerCount * MAX_CLIPS_PER_WORKER;
  const pendingFamilyIds: string[] = [];
  return async (familyId, operation) => {
    const familyClipCount = pendingFamilyIds.filter((id) => id === familyId).length;
    if (pendingFamilyIds.length >= capacity || familyClipCount >= capacity / 2) {
      throw new ApiError('server_busy', 'The recognition queue is full.', RETRY_AFTER_SECONDS);
    }
    pendingFamilyIds.push(familyId);
    try {
      return await operation();
    } finally {
      pendingFamilyIds.splice(pendingFamilyIds.indexOf(familyId), 1);
    }
  };
}
