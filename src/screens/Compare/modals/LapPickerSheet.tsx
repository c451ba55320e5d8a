import { groups } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook } from '@/hooks/useTheme';
import { joinDetails } from '@/i18n/formatters';
import type { LapOption, LapPair, LapSide } from '@/types/comparison';
import { getOtherSide } from '@/utils/lapPair';

import type { LapOptions } from '../hooks/useLapOptions';
import { LapOptionRow } from './LapOptionRow';

function SessionHeader({ firstOption }: { firstOption: LapOption }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const styles = useStyles();
  const { session, retimedLap } = firstOption;
  const details = joinDetails([
    session.vehicleNameSnapshot,
    session.source === 'receivedReference' && t('compare.picker.senderBest'),
    retimedLap && t('compare.picker.retimed'),
  ]);
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="bodyStrong">
          {formatDateTime(session.startedAtMs)}
        </Text>
        {session.senderHandle && (
          <Badge tone="accent" label={t('sessions.fromSender', { handle: session.senderHandle })} />
        )}
      </View>
      <Text variant="footnote" color="secondaryText">
        {details}
      </Text>
    </View>
  );
}

interface LapPickerSheetProps {
  side: LapSide;
  pair: LapPair<LapOption>;
  lapOptions: LapOptions;
  onSelect: (option: LapOption) => void;
  onClose: () => void;
}

export function LapPickerSheet({
  side,
  pair,
  lapOptions,
  onSelect,
  onClose,
}: LapPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatLapTime } = useFormatters();
  const styles = useStyles();
  const { options, isLoading, hasUnreadableReceived } = lapOptions;
  const otherSide = getOtherSide(side);
  const sections = groups(options, (option) => option.session.id).map(([key, data]) => ({
    key,
    data,
  }));
  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={t('compare.picker.title', { side: t(`compare.side.${side}`) })}
      subtitle={t('compare.picker.subtitle', {
        side: t(`compare.side.${otherSide}`),
        time: formatLapTime(pair[otherSide].timeMs),
      })}
      onClose={onClose}
    >
      <SectionList
        sections={sections}
        initialNumToRender={24}
        stickySectionHeadersEnabled
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => <SessionHeader firstOption={section.data[0]!} />}
        renderItem={({ item, index, section }) => (
          <LapOptionRow
            option={item}
            pair={pair}
            side={side}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onPress={() => onSelect(item)}
          />
        )}
        ListFooterComponent={
          isLoading || hasUnreadableReceived ? (
            <Text variant="footnote" color="secondaryText" align="center" style={styles.footer}>
              {isLoading ? t('compare.picker.loadingMore') : t('compare.picker.receivedFailed')}
            </Text>
          ) : null
        }
      />
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, backgroundColor: colors.background },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  footer: { marginTop: SPACING.lg },
}));
