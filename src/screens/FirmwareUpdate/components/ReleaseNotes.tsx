import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FirmwareRelease } from '@/api/schemas';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook } from '@/hooks/useTheme';
import type { Language } from '@/types/settings';

interface ReleaseNotesProps {
  release: FirmwareRelease;
}

/** Shows each line of the notes as one point. */
export function ReleaseNotes({ release }: ReleaseNotesProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatBytes } = useFormatters();
  const styles = useStyles();
  const notes = release.releaseNotes[i18n.language as Language] ?? release.releaseNotes.en;
  const lines = notes.split(/\r?\n/).filter((line) => line.trim() !== '');
  return (
    <>
      <SectionHeader title={t('firmware.releaseNotes')} detail={formatBytes(release.sizeBytes)} />
      <Card style={styles.card}>
        {lines.map((line, index) => (
          <View key={index} style={styles.point}>
            <View style={styles.bullet} />
            <Text style={styles.text}>{line}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.sm },
  point: { flexDirection: 'row', gap: SPACING.md },
  bullet: {
    width: 6,
    height: 6,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
}));
