import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { classifySectorDelta } from '@/analysis/scoring/lapStatistics';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { getSectorCellWidth } from '@/components/session/LapTimes';
import { RADIUS, SPACING } from '@/constants/layout';
import { RATING_TONES } from '@/constants/ratingTones';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { createStyleHook } from '@/hooks/useTheme';
import { getAvailableDecision, setLapDecision } from '@/services/sessions/lapChoices';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { Lap, LapChoice } from '@/types/session';

import { getCompareParams, getSectorDeltaMs } from '../lapSelection';
import { ActionTile, ActionTileRow } from './ActionTile';

interface LapDetailsProps {
  scoring: SessionScoring;
  lap: Lap;
  /** Names `lap` and the reference of its sector deltas. */
  caption: string;
  hasRecording: boolean;
  onSectorPress: (sectorIndex: number) => void;
  /** Keeps `lap` selected, although the change may make another lap the default. */
  onValidityChange: () => void;
}

interface SectorCellProps {
  number: number;
  timeMs: number;
  deltaMs: number | null;
  onPress: () => void;
}

export function LapDetails({
  scoring,
  lap,
  caption,
  hasRecording,
  onSectorPress,
  onValidityChange,
}: LapDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { getSessionErrorMessage } = useSessionLabels();
  const decisionChange = useAction(
    (context, decision: LapChoice['decision']) => setLapDecision(context, lap.id, decision),
    { getErrorMessage: getSessionErrorMessage, onSuccess: onValidityChange },
  );
  const decision = scoring.session.source === 'own' ? getAvailableDecision(lap) : null;
  const cellWidth = getSectorCellWidth(lap.sectorTimesMs.length);
  return (
    <View style={styles.details}>
      <View style={styles.cells}>
        {lap.sectorTimesMs.map((timeMs, sectorIndex) => (
          <View key={sectorIndex} style={[styles.cellSlot, { width: cellWidth }]}>
            <SectorCell
              number={sectorIndex + 1}
              timeMs={timeMs}
              deltaMs={getSectorDeltaMs(scoring, lap, sectorIndex)}
              onPress={() => onSectorPress(sectorIndex)}
            />
          </View>
        ))}
      </View>
      <Text variant="footnote" color="neutral" style={styles.explanation}>
        {lap.invalidReason ? t(`sessions.invalidExplanation.${lap.invalidReason}`) : caption}
      </Text>
      <ActionTileRow>
        <ActionTile
          icon={GitCompareArrows}
          label={t('sessions.laps.compare')}
          isDisabled={!hasRecording}
          onPress={() => navigation.navigate('Compare', getCompareParams(scoring, lap))}
        />
        <ActionTile
          icon={Play}
          label={t('sessions.laps.replay')}
          isDisabled={!hasRecording}
          onPress={() => navigation.navigate('Replay', { sessionId: lap.sessionId, lapId: lap.id })}
        />
        {decision && (
          <ActionTile
            icon={decision === 'exclude' ? CircleSlash : CircleCheck}
            label={t(`sessions.laps.${decision}`)}
            isDisabled={decisionChange.isPending}
            onPress={() => decisionChange.mutate(decision)}
          />
        )}
      </ActionTileRow>
    </View>
  );
}

function SectorCell({ number, timeMs, deltaMs, onPress }: SectorCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDelta, formatLapTime } = useFormatters();
  const valueProps = {
    variant: 'measurementTiny',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <Touchable onPress={() => onPress()} style={styles.cell}>
      <Text variant="caption" color="secondaryText">
        {t('sessions.sectorShort', { number })}
      </Text>
      <Text {...valueProps}>{formatLapTime(timeMs)}</Text>
      {deltaMs !== null && (
        <Text {...valueProps} color={RATING_TONES[classifySectorDelta(deltaMs)]}>
          {formatDelta(deltaMs)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cellSlot: { padding: 2 },
  cell: {
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.card,
  },
  explanation: { paddingHorizontal: SPACING.xs },
}));
