import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { screenStyles } from '@/components/common/ScreenScrollView';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SPACING } from '@/constants/layout';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { TrackLayout } from '@/types/analysis';
import type { Lap } from '@/types/session';

import { useSampleFileFault } from '../hooks/useSampleFileFault';
import { getReferenceKind } from '../lapSelection';
import { LapPickerSheet } from '../modals/LapPickerSheet';
import { SectorSheet } from '../modals/SectorSheet';
import { ActionPreloader } from './ActionPreloader';
import { BestLapSummary } from './BestLapSummary';
import { LapDetails } from './LapDetails';
import { LapRow } from './LapRow';
import { SectorMap } from './SectorMap';
import { SessionActions } from './SessionActions';
import { SessionFooter } from './SessionFooter';
import { SourceNotices, TrackNotice } from './SessionNotices';
import { TipList } from './TipList';

interface TimedSessionProps {
  scoring: SessionScoring;
  layout: TrackLayout;
  defaultLap: Lap;
  onEditNote: () => void;
}

export function TimedSession({
  scoring,
  layout,
  defaultLap,
  onEditNote,
}: TimedSessionProps): ReactElement {
  const { t } = useTranslation();
  const { session, laps, bestLap, referenceLap } = scoring;
  const fileFault = useSampleFileFault(session);
  const [chosenLapId, setChosenLapId] = useState<string | null>(null);
  const [openSectorIndex, setOpenSectorIndex] = useState<number | null>(null);
  const [isPickingLap, setIsPickingLap] = useState(false);
  // The first render holds only the best lap, the map and the actions, so the screen opens fast.
  const isFullyRendered = useDeferredValue(true, false);
  const chosenLap = laps.find(({ id }) => id === chosenLapId);
  const lap = chosenLap ?? defaultLap;
  const actionLap = chosenLap ?? bestLap ?? defaultLap;
  const caption = referenceLap
    ? t(`sessions.detail.lapAgainst.${getReferenceKind(scoring)}`, { number: lap.number })
    : t('sessions.lap', { number: lap.number });
  const lapProps = { scoring, lap, caption };

  const header = (
    <View style={styles.header}>
      <SourceNotices scoring={scoring} fileFault={fileFault} />
      <BestLapSummary scoring={scoring} />
      <SectorMap
        {...lapProps}
        layout={layout}
        onCaptionPress={() => setIsPickingLap(true)}
        onSectorPress={setOpenSectorIndex}
      />
      <SessionActions scoring={scoring} lap={actionLap} isDisabled={fileFault !== null} />
      {isFullyRendered && (
        <>
          <TipList scoring={scoring} />
          <TrackNotice scoring={scoring} fileFault={fileFault} />
          <SectionHeader
            title={t('sessions.laps.title')}
            detail={t('sessions.laps.validCount', {
              valid: laps.filter(({ invalidReason }) => invalidReason === null).length,
              total: laps.length,
            })}
          />
        </>
      )}
    </View>
  );

  const lapDetails = (
    <LapDetails
      {...lapProps}
      hasRecording={fileFault === null}
      onSectorPress={setOpenSectorIndex}
      onValidityChange={() => setChosenLapId(lap.id)}
    />
  );

  return (
    <>
      <FlatList
        data={isFullyRendered ? laps : []}
        contentContainerStyle={[screenStyles.content, styles.content]}
        ListHeaderComponent={header}
        ListFooterComponent={
          isFullyRendered ? <SessionFooter session={session} onEditNote={onEditNote} /> : null
        }
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item, index }) => (
          <LapRow
            lap={item}
            bestLap={bestLap}
            isFirst={index === 0}
            isLast={index === laps.length - 1}
            isSelected={item.id === lap.id}
            details={item.id === lap.id && lapDetails}
            onSelect={setChosenLapId}
          />
        )}
      />
      {isFullyRendered && <ActionPreloader scoring={scoring} lap={actionLap} />}
      {isPickingLap && (
        <LapPickerSheet
          scoring={scoring}
          selectedLapId={lap.id}
          onSelect={setChosenLapId}
          onClose={() => setIsPickingLap(false)}
        />
      )}
      {openSectorIndex !== null && (
        <SectorSheet
          {...lapProps}
          layout={layout}
          sectorIndex={openSectorIndex}
          hasRecording={fileFault === null}
          onClose={() => setOpenSectorIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
