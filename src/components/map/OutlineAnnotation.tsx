import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapAnnotation } from '@/types/map';
import type { MapProjection, ViewPoint } from '@/utils/mapProjection';

interface OutlineAnnotationProps {
  annotation: MapAnnotation;
  projection: MapProjection;
}

function DraggableContent({ annotation, projection }: OutlineAnnotationProps): ReactElement {
  // The owner snaps `annotation.position` during a drag, so the translation needs a fixed origin.
  const [dragOrigin, setDragOrigin] = useState<ViewPoint | null>(null);
  const origin = dragOrigin ?? projection.projectPosition(annotation.position);

  function reportDrag(translationX: number, translationY: number, isFinal: boolean): void {
    const point = { x: origin.x + translationX, y: origin.y + translationY };
    annotation.onDrag?.(projection.unprojectPoint(point), isFinal);
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`drag:${annotation.id}`)
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => setDragOrigin(origin))
    .onUpdate((event) => reportDrag(event.translationX, event.translationY, false))
    .onEnd((event) => reportDrag(event.translationX, event.translationY, true))
    .onFinalize(() => setDragOrigin(null));

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={dragOrigin && styles.dragged}>
        {annotation.content}
      </View>
    </GestureDetector>
  );
}

export function OutlineAnnotation({
  annotation,
  projection,
}: OutlineAnnotationProps): ReactElement {
  const { id, size, content, accessibilityLabel, onPress, onDrag } = annotation;
  const { x, y } = projection.projectPosition(annotation.position);
  const transform = [{ translateX: x - size.width / 2 }, { translateY: y - size.height / 2 }];
  const style = [styles.annotation, size, { transform }];

  if (onPress) {
    return (
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={({ pressed }) => [style, pressed && styles.pressed]}
      >
        {content}
      </Pressable>
    );
  }
  return (
    <View
      testID={id}
      accessible={accessibilityLabel !== undefined}
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      style={[style, !onDrag && styles.inert]}
    >
      {onDrag ? <DraggableContent annotation={annotation} projection={projection} /> : content}
    </View>
  );
}

const styles = StyleSheet.create({
  annotation: { position: 'absolute', left: 0, top: 0 },
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.7 },
  dragged: { transform: [{ scale: 1.25 }] },
});
