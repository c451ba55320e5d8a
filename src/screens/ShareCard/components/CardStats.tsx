import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/components/shareCard/CardText';
import { SHARE_CARD_COLORS } from '@/constants/shareCardColors';

import type { CardContent, CardStat } from '../cardContent';

/** The length of "1:23.456". A longer value is set smaller. */
const FULL_SIZE_VALUE_LENGTH = 8;
const ITEM_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface StatBlockProps {
  stat: CardStat;
  align?: keyof typeof ITEM_ALIGNMENTS;
}

export function StatBlock({ stat, align = 'left' }: StatBlockProps): ReactElement {
  return (
    <View style={[styles.stat, { alignItems: ITEM_ALIGNMENTS[align] }]}>
      <CardText variant="caption" size={13} numberOfLines={2} style={{ textAlign: align }}>
        {stat.label}
      </CardText>
      <View style={styles.valueRow}>
        <CardText variant="value">{stat.value}</CardText>
        {stat.unit ? <CardText variant="unit">{stat.unit}</CardText> : null}
      </View>
    </View>
  );
}

interface HeadlineStatProps {
  content: CardContent;
  size: number;
  isCentered?: boolean;
}

export function HeadlineStat({ content, size, isCentered }: HeadlineStatProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, unit } = content.headlineStat;
  const valueSize = size * Math.min(1, FULL_SIZE_VALUE_LENGTH / value.length);
  // The line box of digits this large has empty space above and below them.
  const trimStyle = { marginTop: -valueSize * 0.14, marginBottom: -valueSize * 0.12 };
  return (
    <View style={[styles.headline, isCentered && styles.centered]}>
      <View style={styles.labelRow}>
        <CardText variant="caption">{label}</CardText>
        {content.isPersonalBest && (
          <View style={styles.badge}>
            <Trophy size={13} strokeWidth={2.5} color={SHARE_CARD_COLORS.personalBest} />
            <CardText variant="caption" size={12} style={styles.badgeText}>
              {t('shareCard.personalBest')}
            </CardText>
          </View>
        )}
      </View>
      <View style={[styles.valueRow, trimStyle]}>
        <CardText variant="value" size={valueSize}>
          {value}
        </CardText>
        {unit ? (
          <CardText variant="unit" size={size / 3}>
            {unit}
          </CardText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1, justifyContent: 'flex-end' },
  headline: { gap: 6 },
  centered: { alignItems: 'center' },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  badge: {
    height: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: 13,
    backgroundColor: SHARE_CARD_COLORS.personalBestBackground,
  },
  badgeText: { letterSpacing: 0.8, color: SHARE_CARD_COLORS.personalBest },
});
