import { useTranslation } from 'react-i18next';

import { ImportError, MAX_IMPORT_SIZE_MB } from '@/formats/import/importError';
import { useSessionLabels } from '@/hooks/useSessionLabels';

/** Returns a function that gives the user's message for a refusal, or undefined for another error. */
export function useImportErrorMessage(): (error: Error) => string | undefined {
  const { t } = useTranslation();
  const { getSessionErrorMessage } = useSessionLabels();
  return (error) => {
    if (!(error instanceof ImportError)) return getSessionErrorMessage(error);
    const { failure } = error;
    switch (failure.code) {
      case 'tooLarge':
        return t('import.error.tooLarge', { sizeMb: failure.sizeMb, limitMb: MAX_IMPORT_SIZE_MB });
      case 'missingColumn':
        return t(`import.error.missingColumn.${failure.field}`);
      case 'invalidValue':
        if (failure.value === '')
          return t('import.error.missingValue', { lineNumber: failure.lineNumber });
        return t('import.error.invalidValue', {
          lineNumber: failure.lineNumber,
          value: failure.value,
        });
      default:
        return t(`import.error.${failure.code}`);
    }
  };
}
