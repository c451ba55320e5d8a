import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ViewRect } from '@/utils/mapProjection';

/** Returns a view's rectangle in its parent, null before the first layout, and its `onLayout`. */
export function useViewRect(): [ViewRect | null, (event: LayoutChangeEvent) => void] {
  const [rect, setRect] = useState<ViewRect | null>(null);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { x, y, width, height } = nativeEvent.layout;
    // A view on a hidden screen reports an empty layout; its last size is still the right one.
    if (width > 0 && height > 0) setRect({ x, y, width, height });
  }, []);
  return [rect, handleLayout];
}
