import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { DarkTheme } from '@/components/common/DarkTheme';
import { DARK_COLORS } from '@/constants/colors';
import { useAutomaticSaveToast } from '@/hooks/useAutomaticSaveToast';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { TabParamList } from '@/types/navigation';

import { AccelerationMode } from './components/acceleration/AccelerationMode';
import { LapsMode } from './components/laps/LapsMode';
import { type LiveMode, ModeSelector } from './components/ModeSelector';
import { useTestSelection } from './hooks/useTestSelection';

/** In portrait the tab bar takes the bottom inset; in landscape there is none. */
const PORTRAIT_EDGES: Edge[] = ['top', 'left', 'right'];

export function LiveScreen({ route }: BottomTabScreenProps<TabParamList, 'Live'>): ReactElement {
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  const selection = useTestSelection();
  const [mode, setMode] = useState<LiveMode>('laps');
  const [appliedParams, setAppliedParams] = useState<TabParamList['Live']>();
  useKeepAwake(isFocused);
  useAutomaticSaveToast();

  // A link from another screen sets the mode once; pressing the tab keeps the user's last choice.
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setMode(route.params.mode);
    if (route.params.vehicleId) selection.selectVehicle(route.params.vehicleId);
  }

  const modeSelector = <ModeSelector mode={mode} onChange={setMode} />;
  return (
    <DarkTheme>
      <SafeAreaView edges={isLandscape ? undefined : PORTRAIT_EDGES} style={styles.screen}>
        {mode === 'laps' ? (
          <LapsMode modeSelector={modeSelector} isFocused={isFocused} />
        ) : (
          <AccelerationMode
            modeSelector={modeSelector}
            selection={selection}
            isFocused={isFocused}
          />
        )}
      </SafeAreaView>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
});
