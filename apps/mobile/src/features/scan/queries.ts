import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { getLiftByCode } from '@/api/generated';
import { findLiftIdByCode } from '@/features/lifts/repository';
import { useSession } from '@/features/session/context';
import { useServices } from '@/services/context';

export type LookupResult =
  { outcome: 'found'; liftId: string } | { outcome: 'unknown' | 'unchecked' };

/** Looks a code up on the phone, then on the server. A null code is malformed input. */
export function useLiftLookup(): UseMutationResult<
  LookupResult,
  Error,
  string | null
> {
  const { client, database, engine } = useSession();
  const { playHaptic } = useServices();

  async function lookUpCode(code: string | null): Promise<LookupResult> {
    if (code === null) return { outcome: 'unknown' };
    if (findLiftIdByCode(database, code) === null) {
      try {
        await getLiftByCode({ client, path: { token: code } });
      } catch (error) {
        return {
          outcome: hasErrorCode(error, 'not_found') ? 'unknown' : 'unchecked',
        };
      }
      // The lift is newer than the phone's registry, which Lift detail reads.
      await engine.forceSync();
    }
    const liftId = findLiftIdByCode(database, code);
    return liftId ? { outcome: 'found', liftId } : { outcome: 'unchecked' };
  }

  return useMutation({
    mutationFn: lookUpCode,
    onSuccess: ({ outcome }) =>
      playHaptic(outcome === 'found' ? 'success' : 'error'),
  });
}
