import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_ACCELERATION_TESTS } from '@/constants/acceleration';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useAssignedVehicleId } from '@/hooks/useLogger';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/i18n/formatters';
import { formatVehicleModel } from '@/i18n/formatVehicleModel';
import { appendUnit } from '@/i18n/numberFormatters';
import type { VehicleRecord } from '@/services/listVehicleRecords';

import { Badge } from '../common/Badge';
import { Card, Divider } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { NO_VALUE, Stat, StatRow } from '../common/Stat';
import { Text } from '../common/Text';
import { VEHICLE_ICONS } from '../common/vehicleIcons';

interface VehicleCardProps {
  record: VehicleRecord;
  onPress?: () => void;
}

export function VehicleCard({ record, onPress }: VehicleCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, unitSystem } = useFormatters();
  const { vehicle, sessionCount, lapCount, accelerationBests } = record;
  const isAssigned = useAssignedVehicleId() === vehicle.id;

  const defaultTest = DEFAULT_ACCELERATION_TESTS[unitSystem];
  const best = accelerationBests.find(({ test }) => test === defaultTest) ?? accelerationBests[0];
  const description = joinDetails([
    formatVehicleModel(vehicle) || t(`garage.type.${vehicle.type}`),
    vehicle.powerHp !== null &&
      appendUnit(formatNumber(vehicle.powerHp), t('common.units.horsepower')),
  ]);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={VEHICLE_ICONS[vehicle.type]} size={44} />
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            <Text variant="headline" style={styles.name}>
              {vehicle.name}
            </Text>
            {isAssigned && <Badge tone="accent" label={t('garage.loggerBadge')} />}
          </View>
          <Text variant="footnote" color="secondaryText">
            {description}
          </Text>
        </View>
        {onPress && <ChevronRight size={18} color={colors.secondaryText} style={styles.chevron} />}
      </View>
      <Divider />
      <StatRow>
        <Stat label={t('garage.sessions')} value={formatNumber(sessionCount)} />
        <Stat label={t('garage.laps')} value={formatNumber(lapCount)} />
        <Stat
          label={t(`acceleration.test.${best?.test ?? defaultTest}`)}
          value={best ? formatNumber(best.resultMs / 1000, 2) : NO_VALUE}
          unit={best && 's'}
        />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  chevron: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
});
