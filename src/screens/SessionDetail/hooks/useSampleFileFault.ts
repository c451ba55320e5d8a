import type { SampleFileError } from '@/formats/sampleFile';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { findSampleFileFault } from '@/services/sessions/sampleFiles';
import type { Session } from '@/types/session';

/** Returns null while the check runs, so that nothing on the screen waits for the file. */
export function useSampleFileFault(session: Session): SampleFileError['code'] | null {
  const faultQuery = useDatabaseQuery(
    ['sampleFileFault', session.sampleFilePath],
    (context) => findSampleFileFault(context, session),
    { placeholderData: null },
  );
  return faultQuery.isError ? 'damaged' : (faultQuery.data ?? null);
}
