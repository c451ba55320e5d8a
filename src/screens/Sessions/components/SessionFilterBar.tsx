import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { OptionSheet, type SheetOption } from '@/components/common/OptionSheet';
import { TrackThumbnail } from '@/components/map/TrackThumbnail';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import type { SessionListItem } from '@/services/sessions/sessionOverview';

import {
  getTrackKey,
  getVehicleKey,
  listDistinctSessions,
  type SessionFilters,
} from '../sessionFilters';

const THUMBNAIL_SIZE = 36;

interface SessionFilterBarProps {
  sessions: SessionListItem[];
  filters: SessionFilters;
  onChange: (filters: SessionFilters) => void;
}

interface FilterChipProps {
  title: string;
  allLabel: string;
  options: SheetOption<string>[];
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
}

export function SessionFilterBar({
  sessions,
  filters,
  onChange,
}: SessionFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { getTrackName } = useSessionLabels();
  const vehicleOptions = listDistinctSessions(sessions, getVehicleKey).map((session) => ({
    value: getVehicleKey(session),
    label: session.vehicleNameSnapshot,
    description:
      session.senderHandle === null
        ? undefined
        : t('sessions.fromSender', { handle: session.senderHandle }),
  }));
  const trackOptions = listDistinctSessions(sessions, getTrackKey).map((session) => ({
    value: getTrackKey(session),
    label: getTrackName(session.track),
    leading: (
      <TrackThumbnail
        outline={session.track?.outline ?? session.routeOutline}
        size={THUMBNAIL_SIZE}
      />
    ),
  }));
  return (
    <View style={styles.bar}>
      <FilterChip
        title={t('sessions.list.vehicleFilter')}
        allLabel={t('sessions.list.allVehicles')}
        options={vehicleOptions}
        selectedKey={filters.vehicleKey}
        onSelect={(vehicleKey) => onChange({ ...filters, vehicleKey })}
      />
      <FilterChip
        title={t('sessions.list.trackFilter')}
        allLabel={t('sessions.list.allTracks')}
        options={trackOptions}
        selectedKey={filters.trackKey}
        onSelect={(trackKey) => onChange({ ...filters, trackKey })}
      />
    </View>
  );
}

function FilterChip({
  title,
  allLabel,
  options,
  selectedKey,
  onSelect,
}: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === selectedKey)?.label ?? allLabel}
        isSelected={selectedKey !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string | null>
        isVisible={isOpen}
        title={title}
        options={[{ value: null, label: allLabel }, ...options]}
        selectedValue={selectedKey}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
