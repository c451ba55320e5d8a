import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { ProgressCard } from '@/components/common/ProgressCard';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { EXPORT_FORMATS, type ExportFormat, exportSession } from '@/services/files/exportSession';

const FORMAT_ICONS = { csv: FileSpreadsheet, vbo: FileChartLine };

interface ExportSheetProps {
  sessionId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function ExportSheet({ sessionId, isVisible, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useAppRuntime().adapters;
  const { getSessionErrorMessage } = useSessionLabels();
  const [progress, setProgress] = useState(0);

  const sharing = useAction(
    async (context, format: ExportFormat) => {
      setProgress(0);
      const { path, mimeType } = await exportSession(context, sessionId, format, setProgress);
      const uri = await context.fileStore.getFileUri(path);
      // On iOS this sheet would cover the system's.
      onClose();
      await shareSheet.shareFile({ uri, mimeType });
    },
    { getErrorMessage: getSessionErrorMessage },
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      onClose={onClose}
    >
      {sharing.isPending ? (
        <ProgressCard label={t('export.progress')} progress={progress} />
      ) : (
        <ListCard>
          {EXPORT_FORMATS.map((format) => (
            <SettingsRow
              key={format}
              icon={FORMAT_ICONS[format]}
              label={t(`export.format.${format}.name`)}
              description={t(`export.format.${format}.description`)}
              onPress={() => sharing.mutate(format, { onError: onClose })}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
