import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/i18n/formatters';
import { LAP_SIDES, type LapOption, type LapPair, type LapSide } from '@/types/comparison';
import type { Session } from '@/types/session';
import { formatHandle } from '@/utils/handle';
import { createLapPair } from '@/utils/lapPair';

import { SideBadge } from './SideBadge';

interface LapSelectorsProps {
  pair: LapPair<LapOption>;
  onPress: (side: LapSide) => void;
}

export function LapSelectors({ pair, onPress }: LapSelectorsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLapTime, formatDate, formatShortDate, formatTime } = useFormatters();
  const { getInvalidReasonLabel } = useSessionLabels();
  const isNarrow = useIsNarrow();

  /** The first of sender, vehicle, day and time that tells the two sessions apart. */
  function describeSession(session: Session): string | null {
    const { a, b } = createLapPair((side) => pair[side].session);
    if (isNarrow && a.id === b.id) return null;
    if (session.senderHandle && a.senderHandle !== b.senderHandle)
      return formatHandle(session.senderHandle);
    if (a.vehicleNameSnapshot !== b.vehicleNameSnapshot) return session.vehicleNameSnapshot;
    if (formatDate(a.startedAtMs) !== formatDate(b.startedAtMs))
      return formatShortDate(session.startedAtMs);
    return formatTime(session.startedAtMs);
  }

  function describeLap({ number, isPersonalBest, invalidReason, session }: LapOption): string {
    return joinDetails([
      t('sessions.lap', { number }),
      isPersonalBest && t('sessions.personalBestShort'),
      invalidReason ? getInvalidReasonLabel(invalidReason) : describeSession(session),
    ]);
  }

  return (
    <View testID="lapSelectors" style={styles.row}>
      {LAP_SIDES.map((side) => {
        const time = formatLapTime(pair[side].timeMs);
        const details = describeLap(pair[side]);
        const sideName = t(`compare.side.${side}`);
        return (
          <Card
            key={side}
            accessibilityLabel={t('compare.selectorLabel', { side: sideName, time, details })}
            onPress={() => onPress(side)}
            style={styles.card}
          >
            <View style={styles.timeRow}>
              <SideBadge side={side} />
              <Text
                variant="measurement"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.1}
                style={styles.time}
              >
                {time}
              </Text>
              <ChevronDown size={14} color={colors.secondaryText} />
            </View>
            <Text
              variant="footnote"
              color="secondaryText"
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
              style={styles.details}
            >
              {details}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1, padding: 0, paddingLeft: 10, paddingRight: 6, paddingVertical: SPACING.sm },
  timeRow: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1, marginLeft: 6 },
  details: { fontSize: 12 },
});
