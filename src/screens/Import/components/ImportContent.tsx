import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';

import type { ImportState } from '../hooks/useImportFlow';
import { PreviewCard } from './PreviewCard';
import { PreviewNotices } from './PreviewNotices';
import { SupportedFormats } from './SupportedFormats';

interface ImportContentProps {
  state: ImportState;
  /** Shown under the preview of a recording that is not stored yet. */
  vehicleRow: ReactNode;
}

export function ImportContent({ state, vehicleRow }: ImportContentProps): ReactElement {
  const { t } = useTranslation();
  switch (state.status) {
    case 'idle':
    case 'reading':
      return (
        <>
          <EmptyState
            icon={FileDown}
            title={t('import.introTitle')}
            message={t('import.introMessage')}
          />
          <SupportedFormats />
        </>
      );
    case 'failed':
      return (
        <>
          <Notice
            icon={FileX}
            tone="danger"
            title={t('import.errorTitle', { fileName: state.fileName })}
            message={state.message}
          />
          <SupportedFormats />
        </>
      );
    case 'ready':
    case 'saving':
      return (
        <>
          <PreviewCard preview={state.preview} />
          {vehicleRow}
          <PreviewNotices preview={state.preview} />
        </>
      );
    case 'duplicate':
      return (
        <>
          <Notice
            icon={CopyCheck}
            title={t('import.duplicateTitle')}
            message={t('import.duplicateMessage')}
          />
          <PreviewCard preview={state.preview} />
        </>
      );
    case 'imported':
      return (
        <>
          <Notice
            icon={CircleCheck}
            tone="success"
            title={t('import.doneTitle')}
            message={
              state.preview.analysis.laps.length > 0
                ? t('import.doneMessage')
                : t('import.doneWithoutLapsMessage')
            }
          />
          <PreviewCard preview={state.preview} />
        </>
      );
  }
}
