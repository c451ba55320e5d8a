import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { DiscoveredLogger } from '@/adapters/loggerTransport';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

import { PairingIllustration } from './PairingIllustration';

const STRONG_SIGNAL_DBM = -65;
const MEDIUM_SIGNAL_DBM = -80;
const SIGNAL_BAR_COUNTS = { weak: 1, medium: 2, strong: 3 };

type SignalStrength = keyof typeof SIGNAL_BAR_COUNTS;

interface ScanListProps {
  loggers: DiscoveredLogger[];
  isScanning: boolean;
  onSelect: (logger: DiscoveredLogger) => void;
  onSearchAgain: () => void;
}

export function ScanList(props: ScanListProps): ReactElement {
  const { loggers, isScanning, onSelect, onSearchAgain } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <>
      <View style={styles.intro}>
        <PairingIllustration isActive={isScanning} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {t(loggers.length > 0 ? 'device.pairing.chooseLogger' : 'device.pairing.searching')}
        </Text>
        <Text color="secondaryText" align="center">
          {t(loggers.length > 0 ? 'device.pairing.serialHint' : 'device.pairing.searchingHint')}
        </Text>
      </View>
      {loggers.length > 0 && (
        <>
          <SectionHeader title={t('device.pairing.nearby')} />
          <ListCard>
            {loggers.map((logger) => (
              <LoggerRow key={logger.serial} logger={logger} onPress={() => onSelect(logger)} />
            ))}
          </ListCard>
        </>
      )}
      {isScanning ? (
        <ActivityIndicator
          aria-label={t('device.pairing.searching')}
          color={colors.accent}
          style={styles.spinner}
        />
      ) : (
        <Button
          variant="plain"
          icon={RefreshCw}
          label={t('device.pairing.searchAgain')}
          onPress={onSearchAgain}
        />
      )}
    </>
  );
}

interface LoggerRowProps {
  logger: DiscoveredLogger;
  onPress: () => void;
}

function LoggerRow({ logger, onPress }: LoggerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const strength = classifySignal(logger.rssiDbm);
  const signalBars = (
    <View style={styles.bars}>
      {Object.values(SIGNAL_BAR_COUNTS).map((barNumber) => (
        <View
          key={barNumber}
          style={[
            styles.bar,
            { height: 2 + 5 * barNumber },
            barNumber <= SIGNAL_BAR_COUNTS[strength] && styles.filledBar,
          ]}
        />
      ))}
    </View>
  );
  return (
    <SettingsRow
      leading={signalBars}
      label={logger.serial}
      description={t(`device.pairing.signal.${strength}`)}
      accessory={
        <Text variant="bodyStrong" color="accent">
          {t('device.pairing.pair')}
        </Text>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

function classifySignal(rssiDbm: number): SignalStrength {
  if (rssiDbm >= STRONG_SIGNAL_DBM) return 'strong';
  return rssiDbm >= MEDIUM_SIGNAL_DBM ? 'medium' : 'weak';
}

const useStyles = createStyleHook((colors) => ({
  intro: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  title: { marginTop: SPACING.md },
  spinner: { padding: SPACING.md },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: 1, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.accent },
}));
