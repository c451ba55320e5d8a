import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SettingsRow } from '@/components/common/SettingsRow';
import { IMPORT_FORMATS } from '@/formats/import/dialects';
import { MAX_IMPORT_SIZE_MB } from '@/formats/import/importError';

export function SupportedFormats(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t('import.supportedFormats')}
        detail={t('import.sizeLimit', { sizeMb: MAX_IMPORT_SIZE_MB })}
      />
      <ListCard>
        {IMPORT_FORMATS.map((format) => (
          <SettingsRow
            key={format}
            label={t(`import.format.${format}.name`)}
            description={t(`import.format.${format}.description`)}
          />
        ))}
      </ListCard>
    </>
  );
}
