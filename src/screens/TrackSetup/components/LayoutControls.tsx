import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MAX_SECTOR_COUNT,
  MIN_SECTOR_COUNT,
  moveStartLine,
  splitSectorsEqually,
} from '@/analysis/track/editLayout';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { detectStartLine } from '@/services/sessions/layoutDrafts';
import type { TrackLayout } from '@/types/analysis';
import type { Session } from '@/types/session';

const START_LINE_STEP_M = 10;

interface LayoutControlsProps {
  layout: TrackLayout;
  /** The start line can be detected only from a session. */
  session: Session | null;
  onChange: (layout: TrackLayout) => void;
}

interface StepButton {
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

interface StepperRowProps {
  title: string;
  value: string;
  decrement: StepButton;
  increment: StepButton;
  /** A button under the title. */
  children: ReactNode;
}

export function LayoutControls(props: LayoutControlsProps): ReactElement {
  return (
    <ListCard>
      <StartLineRow {...props} />
      <SectorCountRow {...props} />
    </ListCard>
  );
}

function StartLineRow({ layout, session, onChange }: LayoutControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { getSessionErrorMessage } = useSessionLabels();
  const detection = useAction(
    (context, source: Session) => detectStartLine(context, source, layout),
    { onSuccess: onChange, getErrorMessage: getSessionErrorMessage },
  );
  const distance = formatDistance(START_LINE_STEP_M);
  return (
    <StepperRow
      title={t('tracks.setup.startLine')}
      value={`±${distance}`}
      decrement={{
        icon: ChevronLeft,
        label: t('tracks.setup.moveBack', { distance }),
        onPress: () => onChange(moveStartLine(layout, layout.lengthM - START_LINE_STEP_M)),
      }}
      increment={{
        icon: ChevronRight,
        label: t('tracks.setup.moveForward', { distance }),
        onPress: () => onChange(moveStartLine(layout, START_LINE_STEP_M)),
      }}
    >
      {session && (
        <Button
          variant="plain"
          size="small"
          label={t('tracks.setup.detect')}
          isLoading={detection.isPending}
          onPress={() => detection.mutate(session)}
        />
      )}
    </StepperRow>
  );
}

function SectorCountRow({ layout, onChange }: LayoutControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const sectorCount = layout.sectorBoundariesM.length + 1;
  return (
    <StepperRow
      title={t('tracks.sectors')}
      value={formatNumber(sectorCount)}
      decrement={{
        icon: Minus,
        label: t('tracks.setup.fewerSectors'),
        isDisabled: sectorCount <= MIN_SECTOR_COUNT,
        onPress: () => onChange(splitSectorsEqually(layout, sectorCount - 1)),
      }}
      increment={{
        icon: Plus,
        label: t('tracks.setup.moreSectors'),
        isDisabled: sectorCount >= MAX_SECTOR_COUNT,
        onPress: () => onChange(splitSectorsEqually(layout, sectorCount + 1)),
      }}
    >
      <Button
        variant="plain"
        size="small"
        label={t('tracks.setup.splitEqually')}
        onPress={() => onChange(splitSectorsEqually(layout, sectorCount))}
      />
    </StepperRow>
  );
}

function StepperRow({
  title,
  value,
  decrement,
  increment,
  children,
}: StepperRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <View style={styles.link}>{children}</View>
      </View>
      <IconButton variant="tinted" {...decrement} />
      <Text variant="measurementSmall" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton variant="tinted" {...increment} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  // The button's touch target overhangs its label, which lines up with the title.
  link: { alignItems: 'flex-start', marginHorizontal: -SPACING.md, marginVertical: -10 },
  value: { minWidth: 56 },
});
