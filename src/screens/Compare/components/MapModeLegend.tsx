import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapButton, MapPanel, MapPanelText } from '@/components/map/MapChip';
import { MAP_COLORS } from '@/constants/mapColors';
import { LAP_SIDES } from '@/types/comparison';

import { LAP_MAP_COLORS } from '../lapColors';
import type { MapMode } from '../scene/compareScene';

interface SwatchProps {
  color: string;
  isDashed: boolean;
}

interface MapModeLegendProps {
  mode: MapMode;
  onChange: (mode: MapMode) => void;
}

function Swatch({ color, isDashed }: SwatchProps): ReactElement {
  const dash = <View style={[styles.dash, { backgroundColor: color }]} />;
  return (
    <View style={styles.swatch}>
      {dash}
      {isDashed && dash}
    </View>
  );
}

/** Explains the map's two colours, and switches what they mean. */
export function MapModeLegend({ mode, onChange }: MapModeLegendProps): ReactElement {
  const { t } = useTranslation();
  const isLines = mode === 'lines';
  return (
    <MapButton
      label={isLines ? t('compare.map.showFaster') : t('compare.map.showLines')}
      onPress={() => onChange(isLines ? 'faster' : 'lines')}
    >
      <MapPanel>
        {LAP_SIDES.map((side) => (
          <Fragment key={side}>
            <Swatch color={LAP_MAP_COLORS[side]} isDashed={isLines && side === 'b'} />
            <MapPanelText>
              {t(isLines ? 'compare.map.line' : 'compare.map.faster', {
                side: t(`compare.side.${side}`),
              })}
            </MapPanelText>
          </Fragment>
        ))}
        <ChevronsUpDown size={13} color={MAP_COLORS.caption} />
      </MapPanel>
    </MapButton>
  );
}

const styles = StyleSheet.create({
  swatch: { flexDirection: 'row', gap: 2, width: 12, marginRight: -2 },
  dash: { flex: 1, height: 4, borderRadius: 1 },
});
