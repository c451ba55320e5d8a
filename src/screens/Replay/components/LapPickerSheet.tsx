import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { useListRowStyles } from '@/components/common/listRowStyles';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { useTheme } from '@/hooks/useTheme';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { Lap } from '@/types/session';

interface LapPickerSheetProps {
  isVisible: boolean;
  scoring: SessionScoring;
  /** Null stands for the whole session. */
  selectedLapId: string | null;
  onSelect: (lapId: string | null) => void;
  onClose: () => void;
}

export function LapPickerSheet({
  isVisible,
  scoring: { session, laps, bestLap },
  selectedLapId,
  onSelect,
  onClose,
}: LapPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rowStyles = useListRowStyles();
  const { formatLapTime, formatDuration } = useFormatters();
  const { getInvalidReasonLabel } = useSessionLabels();

  function renderRow(lap: Lap | null): ReactElement {
    const lapId = lap?.id ?? null;
    const isSelected = lapId === selectedLapId;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        style={[
          styles.row,
          rowStyles.row,
          !lap && rowStyles.firstRow,
          lap === laps.at(-1) && rowStyles.lastRow,
          isSelected && rowStyles.selectedRow,
        ]}
        onPress={() => {
          onClose();
          onSelect(lapId);
        }}
      >
        <View style={styles.labels}>
          <Text variant="bodyMedium">
            {lap ? t('sessions.lap', { number: lap.number }) : t('replay.wholeSession')}
          </Text>
          {lap?.invalidReason && <Badge label={getInvalidReasonLabel(lap.invalidReason)} />}
          {lap && lap.id === bestLap?.id && (
            <Badge tone="personalBest" label={t('sessions.laps.best')} />
          )}
        </View>
        <Text variant="measurementSmall" color={lap?.invalidReason ? 'neutral' : 'text'}>
          {lap ? formatLapTime(lap.timeMs) : formatDuration(session.durationS)}
        </Text>
        <View style={styles.check}>{isSelected && <Check size={20} color={colors.accent} />}</View>
      </Touchable>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      isScrollable={false}
      title={t('replay.chooseLap')}
      onClose={onClose}
    >
      <FlatList
        data={laps}
        initialNumToRender={16}
        ListHeaderComponent={renderRow(null)}
        renderItem={({ item }) => renderRow(item)}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_MARGIN, paddingTop: SPACING.xs },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  check: { width: 20 },
});
