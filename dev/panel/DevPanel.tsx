import { strFromU8 } from 'fflate';
import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { FilePicker } from '@/adapters/deviceServices';
import { DARK_COLORS } from '@/constants/colors';
import { PRESSED_OPACITY, RADIUS, SPACING } from '@/constants/layout';

import type { DevLoggerControls, DevLoggerState } from '../fakeLogger/createDevLogger';
import type { ScriptSource } from '../fakeLogger/loggerScripts';
import { createPanelSections, type PanelAction } from './panelSections';

const REFRESH_INTERVAL_MS = 500;

interface DevPanelProps {
  controls: DevLoggerControls;
  filePicker: FilePicker;
}

/** The fake logger's controls, as a bar under the app. It needs none of the app's providers. */
export function DevPanel({ controls, filePicker }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [state, setState] = useState(controls.getState);
  const [source, setSource] = useState<ScriptSource>({ name: 'bikeSession' });
  const [fileName, setFileName] = useState<string | null>(null);
  const [faultSeq, setFaultSeq] = useState(40);

  useEffect(() => {
    const timer = setInterval(() => setState(controls.getState()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controls]);

  function selectScript(newSource: ScriptSource): number {
    setSource(newSource);
    return controls.loadScript(newSource);
  }

  async function pickFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (!file) return;
    const sampleCount = selectScript({ jsonLines: strFromU8(await file.readBytes()) });
    setFileName(`${file.name} (${sampleCount} samples)`);
  }

  function runAction(action: PanelAction): void {
    action.run();
    setState(controls.getState());
  }

  const context = { controls, state, source, fileName, faultSeq };
  const sections = createPanelSections({ ...context, selectScript, pickFile, setFaultSeq });
  return (
    <View style={styles.panel}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.bar}
      >
        <Text style={styles.label}>{isOpen ? '▾' : '▸'} Fake logger</Text>
        <Text numberOfLines={1} style={styles.title}>
          {describeState(state)}
        </Text>
      </Pressable>
      {isOpen && (
        <ScrollView contentContainerStyle={styles.sections}>
          {sections.map(({ title, actions }) => (
            <View key={title} style={styles.section}>
              <Text style={[styles.title, styles.sectionTitle]}>{title}</Text>
              {actions.map((action) => (
                <Pressable
                  key={action.label}
                  role="button"
                  aria-selected={action.isSelected}
                  onPress={() => runAction(action)}
                  style={({ pressed }) => [
                    styles.chip,
                    action.isSelected && styles.selectedChip,
                    pressed && { opacity: PRESSED_OPACITY },
                  ]}
                >
                  <Text style={styles.label}>{action.label}</Text>
                </Pressable>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

function describeState(state: DevLoggerState): string {
  return [
    state.isConnected ? 'connected' : 'no link',
    `${state.storedSessionCount} stored`,
    state.isPlaying && `playing ${state.playbackRate}×`,
    state.isRecording && 'recording',
  ]
    .filter(Boolean)
    .join(' · ');
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '45%',
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: DARK_COLORS.card,
  },
  bar: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  sections: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  sectionTitle: { width: '100%' },
  title: { flexShrink: 1, fontSize: 12, color: DARK_COLORS.secondaryText },
  label: { fontSize: 12, fontWeight: '600', color: DARK_COLORS.text },
  chip: { padding: SPACING.sm, borderRadius: RADIUS.sm, backgroundColor: DARK_COLORS.fill },
  selectedChip: { backgroundColor: DARK_COLORS.accentFill },
});
