import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { MAP_COLORS } from '@/constants/mapColors';

const CHIP_HEIGHT = 30;
const TOUCH_OVERHANG = (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2;

interface MapChipProps {
  label: string;
  icon?: LucideIcon;
  /** Shows the icon alone, with `label` as its accessibility label. */
  isIconOnly?: boolean;
  onPress?: () => void;
}

/** The dark ground of a legend or a control on a map. */
export function MapPanel({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.panel}>{children}</View>;
}

export function MapPanelText({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.text}>
      {children}
    </Text>
  );
}

/** Makes a panel a button. The touch target overhangs the panel without moving it. */
export function MapButton({
  label,
  onPress,
  children,
}: PropsWithChildren<{ label: string; onPress: () => void }>): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.touchTarget}>
      {children}
    </Touchable>
  );
}

export function MapChip({ label, icon: Icon, isIconOnly, onPress }: MapChipProps): ReactElement {
  const panel = (
    <MapPanel>
      {Icon && <Icon size={isIconOnly ? 16 : 14} color={MAP_COLORS.marker} />}
      {!isIconOnly && <MapPanelText>{label}</MapPanelText>}
    </MapPanel>
  );
  if (!onPress) return panel;
  return (
    <MapButton label={label} onPress={onPress}>
      {panel}
    </MapButton>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: CHIP_HEIGHT,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: MAP_COLORS.control,
  },
  text: { flexShrink: 1 },
  touchTarget: { margin: -TOUCH_OVERHANG, padding: TOUCH_OVERHANG },
});
