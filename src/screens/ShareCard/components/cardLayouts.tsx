import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardFooter, Signature, Wordmark } from '@/components/shareCard/CardFooter';
import { CARD_MARGIN_PT, CARD_WIDTH_PT, type CardFormat } from '@/components/shareCard/cardFormats';
import { CardHeader } from '@/components/shareCard/CardHeader';
import { CardLogo } from '@/components/shareCard/CardLogo';
import { CardText } from '@/components/shareCard/CardText';
import type { Branding } from '@/hooks/useBranding';

import type { CardContent } from '../cardContent';
import { CardRoute, type Route } from './CardRoute';
import { CardSpeedTrace } from './CardSpeedTrace';
import { HeadlineStat, StatBlock } from './CardStats';

const MAX_LARGE_STORY_TITLE_LENGTH = 18;
/** Story viewers cover this much of the top and the bottom with their own controls. */
const STORY_EDGE_PT = 96;
const STORY_TRACE_HEIGHT_PT = 80;

interface CardLayoutProps {
  content: CardContent;
  route: Route;
  branding: Branding;
}

/** A centred poster above the lap's speed trace. */
function StoryLayout({ content, route, branding }: CardLayoutProps): ReactElement {
  const titleSize = content.title.length <= MAX_LARGE_STORY_TITLE_LENGTH ? 44 : 32;
  return (
    <View style={[styles.card, styles.story]}>
      <View style={styles.centeredGroup}>
        <CardText variant="title" size={titleSize} numberOfLines={2} style={styles.centeredText}>
          {content.title}
        </CardText>
        <CardText variant="detail" size={18} numberOfLines={2} style={styles.centeredText}>
          {content.detail}
        </CardText>
      </View>
      <CardRoute {...route} style={styles.fill} />
      <HeadlineStat isCentered content={content} size={124} />
      <View style={styles.centeredStats}>
        {content.stats.map((stat) => (
          <StatBlock key={stat.label} align="center" stat={stat} />
        ))}
      </View>
      <View style={styles.storyBranding}>
        <View style={styles.signatureRow}>
          {branding.logo && <CardLogo logo={branding.logo} maxHeightPt={52} />}
          {branding.text ? <Signature text={branding.text} /> : null}
        </View>
        <Wordmark />
      </View>
      <View style={styles.bottomEdge}>
        <CardSpeedTrace trace={route.trace} width={CARD_WIDTH_PT} height={STORY_TRACE_HEIGHT_PT} />
      </View>
    </View>
  );
}

/** The route across the full width, above the numbers. */
function PostLayout({ content, route, branding }: CardLayoutProps): ReactElement {
  return (
    <View style={styles.card}>
      <CardHeader title={content.title} detail={content.detail} logo={branding.logo} />
      <CardRoute {...route} style={styles.fill} />
      <HeadlineStat content={content} size={100} />
      <View style={styles.statRow}>
        {content.stats.map((stat) => (
          <StatBlock key={stat.label} stat={stat} />
        ))}
      </View>
      <CardFooter brandingText={branding.text} />
    </View>
  );
}

/** The route and the headline beside a column of numbers. */
function SquareLayout({ content, route, branding }: CardLayoutProps): ReactElement {
  return (
    <View style={styles.card}>
      <CardHeader title={content.title} detail={content.detail} logo={branding.logo} />
      <View style={styles.columns}>
        <View style={styles.mainColumn}>
          <CardRoute {...route} style={styles.fill} />
          <HeadlineStat content={content} size={84} />
        </View>
        <View style={styles.statColumn}>
          {content.stats.map((stat) => (
            <StatBlock key={stat.label} align="right" stat={stat} />
          ))}
        </View>
      </View>
      <CardFooter brandingText={branding.text} />
    </View>
  );
}

export const CARD_LAYOUTS: Record<CardFormat, ComponentType<CardLayoutProps>> = {
  story: StoryLayout,
  post: PostLayout,
  square: SquareLayout,
};

const styles = StyleSheet.create({
  card: { flex: 1, gap: 14, padding: CARD_MARGIN_PT, paddingBottom: 24 },
  story: { gap: 16, paddingTop: STORY_EDGE_PT, paddingBottom: STORY_EDGE_PT },
  fill: { flex: 1 },
  bottomEdge: { position: 'absolute', left: 0, bottom: 0 },
  storyBranding: { alignItems: 'center', gap: 8, marginTop: 4 },
  signatureRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 14,
    rowGap: 6,
  },
  centeredGroup: { alignItems: 'center', gap: 6 },
  centeredText: { textAlign: 'center' },
  centeredStats: { flexDirection: 'row', justifyContent: 'center', gap: 48 },
  statRow: { flexDirection: 'row', gap: 52 },
  columns: { flex: 1, flexDirection: 'row', gap: 20 },
  mainColumn: { flex: 1, gap: 8 },
  statColumn: { maxWidth: 150, justifyContent: 'flex-end', gap: 24 },
});
