import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SHARE_CARD_COLORS } from '@/constants/shareCardColors';
import type { DisplayedLogo } from '@/hooks/useBranding';

const MAX_WIDTH_PT = 168;
const BACKGROUND_PADDING_PT = 8;

interface CardLogoProps {
  logo: DisplayedLogo;
  maxHeightPt?: number;
}

/** Shows the whole logo, whatever its proportions. */
export function CardLogo({ logo, maxHeightPt = 68 }: CardLogoProps): ReactElement {
  const padding = logo.hasWhiteBackground ? BACKGROUND_PADDING_PT : 0;
  const scale = Math.min(
    (MAX_WIDTH_PT - 2 * padding) / logo.widthPx,
    (maxHeightPt - 2 * padding) / logo.heightPx,
  );
  const size = { width: logo.widthPx * scale, height: logo.heightPx * scale };
  return (
    <View style={[{ padding }, logo.hasWhiteBackground && styles.whiteBackground]}>
      <Image
        testID="cardLogo"
        source={{ uri: logo.uri }}
        resizeMode="contain"
        // Android fades an image in, and a capture during the fade would show it half transparent.
        fadeDuration={0}
        onLoad={logo.onLoad}
        onError={logo.onError}
        style={[size, { borderRadius: Math.min(size.width, size.height) / 8 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  whiteBackground: { borderRadius: 12, backgroundColor: SHARE_CARD_COLORS.logoBackground },
});
