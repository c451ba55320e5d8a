import { type ReactElement, type ReactNode, type Ref, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { DARK_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { SHARE_CARD_COLORS } from '@/constants/shareCardColors';
import { useViewRect } from '@/hooks/useViewRect';

import { CARD_WIDTH_PT } from './cardFormats';

/** Positions are fractions of the card's size. */
const GLOWS = [
  { color: SHARE_CARD_COLORS.primaryGlow, x: 0.9, y: 0.04, radiusPt: 520, opacity: 0.62 },
  { color: SHARE_CARD_COLORS.secondaryGlow, x: 0, y: 0.86, radiusPt: 420, opacity: 0.26 },
];

interface CardFrameProps {
  heightPt: number;
  accessibilityLabel: string;
  /** Gives the preview its space; the card is scaled to fit inside it. */
  style: StyleProp<ViewStyle>;
  /** The unscaled card, with square corners: the view to capture. */
  cardRef?: Ref<View>;
  children: ReactNode;
}

/** Lays out `children` on a card's background at full size, and shows that view scaled down. */
export function CardFrame({
  heightPt,
  accessibilityLabel,
  style,
  cardRef,
  children,
}: CardFrameProps): ReactElement {
  const [rect, measuringProps] = useViewRect();
  const scale = rect ? Math.min(rect.width / CARD_WIDTH_PT, rect.height / heightPt) : 0;
  const cardSize = { width: CARD_WIDTH_PT, height: heightPt };
  return (
    <View testID="cardFrame" {...measuringProps} style={[styles.space, style]}>
      {rect && (
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          style={[styles.preview, { width: CARD_WIDTH_PT * scale, height: heightPt * scale }]}
        >
          <View style={[styles.scaler, cardSize, { transform: [{ scale }] }]}>
            <View
              ref={cardRef}
              testID="shareCard"
              collapsable={false}
              style={[styles.card, cardSize]}
            >
              <CardBackground heightPt={heightPt} />
              {children}
            </View>
          </View>
          <View style={styles.border} />
        </View>
      )}
    </View>
  );
}

function CardBackground({ heightPt }: Pick<CardFrameProps, 'heightPt'>): ReactElement {
  const idPrefix = useId().replace(/\W/g, '');
  return (
    <Svg width={CARD_WIDTH_PT} height={heightPt} style={StyleSheet.absoluteFill}>
      <Defs>
        {GLOWS.map(({ color, x, y, radiusPt, opacity }, index) => (
          <RadialGradient
            key={color}
            id={`${idPrefix}glow${index}`}
            gradientUnits="userSpaceOnUse"
            cx={x * CARD_WIDTH_PT}
            cy={y * heightPt}
            r={radiusPt}
          >
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity / 3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {GLOWS.map(({ color }, index) => (
        <Rect
          key={color}
          width={CARD_WIDTH_PT}
          height={heightPt}
          fill={`url(#${idPrefix}glow${index})`}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  space: { alignItems: 'center', justifyContent: 'center' },
  preview: { position: 'absolute', overflow: 'hidden', borderRadius: RADIUS.md },
  scaler: { position: 'absolute', transformOrigin: 'top left' },
  card: { overflow: 'hidden', backgroundColor: SHARE_CARD_COLORS.background },
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: DARK_COLORS.border,
    borderRadius: RADIUS.md,
  },
});
