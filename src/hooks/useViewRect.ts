import { useCallback, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { ViewRect } from '@/utils/mapProjection';

/** `offsetWidth` and its siblings are rounded to whole points; a layout event is not. */
const ROUNDING_TOLERANCE_PT = 0.5;

interface MeasuringProps {
  ref: (view: View | null) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

function isSameRect(first: ViewRect, second: ViewRect): boolean {
  return (['x', 'y', 'width', 'height'] as const).every(
    (key) => Math.abs(first[key] - second[key]) <= ROUNDING_TOLERANCE_PT,
  );
}

/**
 * Returns a view's rectangle in its parent, null while it is not mounted, and the props that measure
 * it. The first measurement precedes the first paint, so content that needs it appears with the view.
 */
export function useViewRect(): [ViewRect | null, MeasuringProps] {
  const [rect, setRect] = useState<ViewRect | null>(null);

  const updateRect = useCallback(({ x, y, width, height }: ViewRect) => {
    // A view on a hidden screen reports an empty layout; its last size is still the right one.
    if (!(width > 0 && height > 0)) return;
    const measured = { x, y, width, height };
    setRect((current) => (current && isSameRect(current, measured) ? current : measured));
  }, []);

  const ref = useCallback(
    (view: View | null) => {
      if (!view) return setRect(null);
      const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = view;
      updateRect({ x, y, width, height });
    },
    [updateRect],
  );

  return [rect, { ref, onLayout: ({ nativeEvent }) => updateRect(nativeEvent.layout) }];
}
