import CalendarOff from 'lucide-react-native/icons/calendar-off';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasDetailedSampleRate } from '@/analysis/samples/sampleRate';
import { Notice } from '@/components/common/Notice';
import type { ImportPreview } from '@/services/files/importSession';

interface PreviewNoticesProps {
  preview: ImportPreview;
}

/** What the user should know about a recording before importing it. */
export function PreviewNotices({ preview }: PreviewNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { analysis, invalidRowCount, startedAtMs } = preview;
  const hasLaps = analysis.laps.length > 0;
  return (
    <>
      {invalidRowCount > 0 && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          message={t('import.notice.invalidRows', { count: invalidRowCount })}
        />
      )}
      {!hasLaps && <Notice icon={FlagOff} tone="neutral" message={t('import.notice.noLaps')} />}
      {hasLaps && !hasDetailedSampleRate(analysis.fields.sampleRateHz) && (
        <Notice icon={Satellite} tone="neutral" message={t('import.notice.lowSampleRate')} />
      )}
      {startedAtMs === null && (
        <Notice icon={CalendarOff} tone="neutral" message={t('import.notice.noDate')} />
      )}
    </>
  );
}
