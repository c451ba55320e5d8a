import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { Lap } from '@/types/session';

import { getCompareParams } from '../lapSelection';

/** Below this window width, at the normal font size, the tiles stand two to a row. */
const MIN_SINGLE_ROW_WIDTH = 350;

interface SessionActionsProps {
  scoring: SessionScoring;
  /** The lap that Compare and Replay open with. */
  lap?: Lap;
  isDisabled: boolean;
}

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function SessionActions({ scoring, lap, isDisabled }: SessionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const sessionId = scoring.session.id;
  const isOwn = scoring.session.source === 'own';
  return (
    <View style={styles.row}>
      {lap && (
        <ActionTile
          isPrimary
          icon={GitCompareArrows}
          label={t('sessions.detail.compare')}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('Compare', getCompareParams(scoring, lap))}
        />
      )}
      <ActionTile
        isPrimary={!lap}
        icon={Play}
        label={t('sessions.detail.replay')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('Replay', { sessionId, lapId: lap?.id })}
      />
      {isOwn && (
        <ActionTile
          icon={ImageIcon}
          label={t('sessions.detail.shareCard')}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('ShareCard', { sessionId })}
        />
      )}
      {isOwn && (
        <ActionTile
          icon={Send}
          label={t('sessions.detail.send')}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('Send', { sessionId })}
        />
      )}
    </View>
  );
}

function ActionTile({
  icon: Icon,
  label,
  isPrimary = false,
  isDisabled,
  onPress,
}: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const foreground = isPrimary ? 'onFill' : 'accent';
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, isNarrow && styles.halfRowTile, isPrimary && styles.primaryTile]}
    >
      <Icon size={20} color={colors[foreground]} />
      <Text variant="label" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  halfRowTile: { flexBasis: '40%' },
  primaryTile: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
