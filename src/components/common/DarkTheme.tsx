import type { PropsWithChildren, ReactElement } from 'react';

import { ForcedDarkContext } from '@/hooks/useTheme';

/** Gives its children the dark colours, whatever the system's setting. */
export function DarkTheme({ children }: PropsWithChildren): ReactElement {
  return <ForcedDarkContext value>{children}</ForcedDarkContext>;
}
