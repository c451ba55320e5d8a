import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { screenStyles } from '@/components/common/ScreenScrollView';
import { Sheet } from '@/components/common/Sheet';
import type { SessionScoring } from '@/services/sessions/sessionScoring';

import { LapRow } from '../components/LapRow';

interface LapPickerSheetProps {
  scoring: SessionScoring;
  selectedLapId: string;
  onSelect: (lapId: string) => void;
  onClose: () => void;
}

export function LapPickerSheet({
  scoring: { laps, bestLap },
  selectedLapId,
  onSelect,
  onClose,
}: LapPickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectLap(lapId: string): void {
    onSelect(lapId);
    onClose();
  }

  return (
    <Sheet isVisible isScrollable={false} title={t('sessions.detail.chooseLap')} onClose={onClose}>
      <FlatList
        data={laps}
        contentContainerStyle={[screenStyles.content, styles.content]}
        renderItem={({ item, index }) => (
          <LapRow
            lap={item}
            bestLap={bestLap}
            isFirst={index === 0}
            isLast={index === laps.length - 1}
            isSelected={item.id === selectedLapId}
            onSelect={selectLap}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
});
