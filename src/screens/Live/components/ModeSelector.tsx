import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';

const LIVE_MODES = ['laps', 'acceleration'] as const;

export type LiveMode = (typeof LIVE_MODES)[number];

interface ModeSelectorProps {
  mode: LiveMode;
  onChange: (mode: LiveMode) => void;
}

export function ModeSelector({ mode, onChange }: ModeSelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('live.modeLabel')}
      options={LIVE_MODES.map((value) => ({ value, label: t(`live.mode.${value}`) }))}
      value={mode}
      onChange={onChange}
    />
  );
}
