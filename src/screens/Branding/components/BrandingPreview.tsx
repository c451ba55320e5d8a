import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardFooter } from '@/components/shareCard/CardFooter';
import { CARD_MARGIN_PT, CARD_WIDTH_PT } from '@/components/shareCard/cardFormats';
import { CardFrame } from '@/components/shareCard/CardFrame';
import { CardHeader } from '@/components/shareCard/CardHeader';
import type { Branding } from '@/hooks/useBranding';
import { useFormatters } from '@/hooks/useFormatters';

const HEIGHT_PT = 220;

interface BrandingPreviewProps {
  branding: Branding;
}

/** The top and the bottom of a share card, which hold the logo and the text. */
export function BrandingPreview({ branding }: BrandingPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [nowMs] = useState(Date.now);
  return (
    <CardFrame
      heightPt={HEIGHT_PT}
      accessibilityLabel={t('branding.previewLabel')}
      style={styles.frame}
    >
      <View style={styles.card}>
        <CardHeader
          title={t('branding.previewTrack')}
          detail={formatDate(nowMs)}
          logo={branding.logo}
        />
        <CardFooter brandingText={branding.text} />
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: CARD_WIDTH_PT / HEIGHT_PT },
  card: { flex: 1, justifyContent: 'space-between', padding: CARD_MARGIN_PT, paddingBottom: 24 },
});
