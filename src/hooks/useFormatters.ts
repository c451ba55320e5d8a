import { createContext, useContext } from 'react';

import type { Formatters } from '@/i18n/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the formatters for the user's language and units. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a LocalizationProvider');
  return formatters;
}
