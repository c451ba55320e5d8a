import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StackScreen } from '@/components/common/StackScreen';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { SPACING } from '@/constants/layout';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { MAX_TRACK_NAME_LENGTH } from '@/services/sessions/createTrack';
import type { TrackLayout } from '@/types/analysis';
import type { Session, Track } from '@/types/session';

import { type SetupWriter, useSaveSetup } from '../hooks/useSaveSetup';
import { LapPreview } from './LapPreview';
import { LayoutControls } from './LayoutControls';
import { SetupMap } from './SetupMap';

interface SetupEditorProps {
  /** Null for a track that the save creates. */
  track: Track | null;
  initialLayout: TrackLayout;
  previewSession: Session | null;
  /** The number of sessions that a changed layout re-analyses. */
  sessionCount: number;
  writeSetup: SetupWriter;
}

export function SetupEditor({
  track,
  initialLayout,
  previewSession,
  sessionCount,
  writeSetup,
}: SetupEditorProps): ReactElement {
  const { t } = useTranslation();
  const { getTrackName } = useSessionLabels();
  const [initialSetup] = useState({ name: track?.name ?? '', layout: initialLayout });
  const [name, setName] = useState(initialSetup.name);
  const [layout, setLayout] = useState(initialSetup.layout);
  const { isSaving, progress, unreadableSessionCount, saveSetup, cancelSave } =
    useSaveSetup(writeSetup);
  const isLayoutChanged = track === null || layout !== initialSetup.layout;
  const isChanged = isLayoutChanged || name !== initialSetup.name;

  const footer = (
    <>
      {isLayoutChanged && sessionCount > 0 && (
        <Text variant="footnote" color="secondaryText" align="center">
          {isSaving
            ? t('tracks.setup.saving')
            : t('tracks.setup.saveHint', { count: sessionCount })}
        </Text>
      )}
      {isLayoutChanged && isSaving && <SaveProgress progress={progress} />}
      <Button
        label={isChanged || track?.isConfirmed ? t('common.save') : t('tracks.setup.confirm')}
        isLoading={isSaving}
        onPress={() => saveSetup({ name, layout })}
      />
    </>
  );

  return (
    <StackScreen title={t('tracks.setup.title')} footer={footer}>
      <View style={[styles.form, isSaving && styles.locked]}>
        <TextField
          label={t('tracks.name')}
          placeholder={getTrackName({ name: '', number: track?.number ?? 0 })}
          value={name}
          maxLength={MAX_TRACK_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={setName}
        />
        <SetupMap layout={layout} onChange={setLayout} />
        <Text variant="footnote" color="secondaryText" align="center">
          {t('tracks.setup.dragHint')}
        </Text>
        <LayoutControls layout={layout} session={previewSession} onChange={setLayout} />
        {previewSession && <LapPreview session={previewSession} layout={layout} />}
      </View>
      <DiscardGuard hasUnsavedChanges={isChanged && !isSaving} />
      <ConfirmDialog
        isVisible={unreadableSessionCount > 0}
        isDestructive
        title={t('tracks.setup.unreadableTitle')}
        message={t('tracks.setup.unreadableMessage', { count: unreadableSessionCount })}
        confirmLabel={t('tracks.setup.saveAnyway')}
        onConfirm={() => saveSetup({ name, layout, dropsUnreadableLaps: true })}
        onCancel={cancelSave}
      />
    </StackScreen>
  );
}

function SaveProgress({ progress }: { progress: StoreApi<number> }): ReactElement {
  const { t } = useTranslation();
  return <ProgressBar progress={useStore(progress)} label={t('tracks.setup.saving')} />;
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  locked: { pointerEvents: 'none' },
});
