import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  /** Called when the revealed button is pressed; the caller asks for confirmation. */
  onDelete: () => void;
  /** The row must ignore presses while `isRevealed`: the end of a swipe can count as one. */
  children: (isRevealed: boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);

  function renderDeleteButton(swipeable: SwipeableMethods): ReactElement {
    return (
      <View aria-hidden={!isRevealed} style={styles.actions}>
        {isRevealed && (
          <Touchable
            style={styles.deleteButton}
            onPress={() => {
              swipeable.close();
              onDelete();
            }}
          >
            <Trash size={20} color={colors.onFill} />
            <Text variant="label" color="onFill" numberOfLines={1} adjustsFontSizeToFit>
              {t('common.delete')}
            </Text>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  actions: { width: 92, paddingLeft: SPACING.sm },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.dangerFill,
  },
}));
