import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'accent', size = 32 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: colors[`${tone}Background`],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon size={Math.round(size * 0.52)} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
