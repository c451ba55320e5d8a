import { useState } from 'react';
import { createStore } from 'zustand';

import type { Cursor } from '@/types/cursor';

/** Moving the returned cursor does not render the calling component. */
export function useCursor(initialValue: number): Cursor {
  const [cursor] = useState(() => createStore(() => initialValue));
  return cursor;
}
