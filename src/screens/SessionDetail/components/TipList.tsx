import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { ListCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { Tip } from '@/types/analysis';

import { getTipCompareParams } from '../lapSelection';

interface TipListProps {
  scoring: SessionScoring;
}

interface TipRowProps extends TipListProps {
  tip: Tip;
}

export function TipList({ scoring }: TipListProps): ReactElement {
  const { t } = useTranslation();
  const { session, tips, reference, noTipsReason } = scoring;
  const isSenderBest = reference === 'personalBest' && session.source !== 'own';
  const referenceName = t(`tips.reference.${isSenderBest ? 'senderBest' : reference}`);
  return (
    <>
      <SectionHeader title={t('tips.title')} detail={tips.length > 0 ? referenceName : undefined} />
      {reference === 'sessionBestOffPace' && (
        <Notice icon={CloudRain} tone="warning" message={t('tips.offPace')} />
      )}
      <ListCard>
        {tips.map((tip) => (
          <TipRow key={tip.cornerIndex} scoring={scoring} tip={tip} />
        ))}
        {noTipsReason && (
          <SettingsRow
            icon={Lightbulb}
            label={t('tips.noneTitle')}
            description={t(`tips.none.${noTipsReason}`)}
          />
        )}
      </ListCard>
    </>
  );
}

function TipRow({ scoring, tip }: TipRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatDistance, formatSeconds, formatSpeed } = useFormatters();
  const { affectedLapCount: affected, consideredLapCount: total } = tip;
  const values = {
    turn: tip.cornerIndex + 1,
    difference: (tip.kind === 'earlyBraking' ? formatDistance : formatSpeed)(tip.difference),
  };

  return (
    <Touchable
      onPress={() => navigation.navigate('Compare', getTipCompareParams(scoring, tip))}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <View style={styles.sectorTile}>
          <Text variant="measurementSmall" color="accent" maxFontSizeMultiplier={1.2}>
            {t('sessions.sectorShort', { number: tip.sectorIndex + 1 })}
          </Text>
        </View>
        <Text variant="bodyStrong" style={styles.title}>
          {t(`tips.action.${tip.kind}`, values)}
        </Text>
        <ChevronRight size={18} color={colors.secondaryText} style={styles.chevron} />
      </View>
      <Text variant="footnote" color="secondaryText">
        {t(`tips.reason.${tip.kind}`, values)}
      </Text>
      <View style={styles.figures}>
        <Badge tone="success" label={t('tips.worth', { time: formatSeconds(tip.gainMs) })} />
        <Text variant="footnote" color="secondaryText">
          {affected > 1
            ? t('tips.averageFrequency', { affected, total })
            : t('tips.frequency', { affected, count: total })}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  sectorTile: {
    minWidth: 32,
    height: 28,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.accentBackground,
  },
  title: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  chevron: { marginHorizontal: -SPACING.xs },
}));
