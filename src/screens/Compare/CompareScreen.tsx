import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { LoadingState, QueryView } from '@/components/common/QueryView';
import { StackScreen } from '@/components/common/StackScreen';
import { useOpeningLapCatalog } from '@/hooks/useComparison';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { joinDetails } from '@/i18n/formatters';
import type { LapCatalog } from '@/services/comparison/lapCatalog';
import { selectLapPair } from '@/services/comparison/selectLapPair';
import { LAP_SIDES, type LapOption, type LapPair, type LapSide } from '@/types/comparison';
import type { RootScreenProps, RootStackParamList } from '@/types/navigation';
import { createLapPair, getOtherSide } from '@/utils/lapPair';

import { ComparisonLoader } from './components/ComparisonLoader';
import { TooFewLaps } from './components/TooFewLaps';
import { useLapOptions } from './hooks/useLapOptions';
import { LapPickerSheet } from './modals/LapPickerSheet';

interface CompareContentProps {
  catalog: LapCatalog;
  params: RootStackParamList['Compare'];
}

function CompareContent({ catalog, params }: CompareContentProps): ReactElement {
  const { t } = useTranslation();
  const { getTrackName } = useSessionLabels();
  const { formatLapTime } = useFormatters();
  const isLandscape = useIsLandscape();
  const { session, track } = catalog;
  const [lapIds, setLapIds] = useState({ a: params.lapAId, b: params.lapBId });
  const [pickerSide, setPickerSide] = useState<LapSide | null>(null);
  const [hasOpenedPicker, setHasOpenedPicker] = useState(false);
  const lapOptions = useLapOptions(catalog, hasOpenedPicker || catalog.options.length < 2);
  const pair = selectLapPair({ ...catalog, options: lapOptions.options }, lapIds);
  const screenProps = {
    title: t('compare.title'),
    subtitle: getTrackName(track),
    isScrollable: false,
  };

  if (!pair) {
    return (
      <StackScreen {...screenProps}>
        {lapOptions.isLoading ? (
          <LoadingState />
        ) : (
          <TooFewLaps receivedSessionId={session.source === 'own' ? undefined : session.id} />
        )}
      </StackScreen>
    );
  }

  // In landscape the lap selectors lie below the charts, so the header names the laps.
  const lapTitles = LAP_SIDES.map(
    (side) => `${t(`compare.side.${side}`)} ${formatLapTime(pair[side].timeMs)}`,
  );

  function openPicker(side: LapSide): void {
    setHasOpenedPicker(true);
    setPickerSide(side);
  }

  return (
    <StackScreen
      {...screenProps}
      subtitle={joinDetails([screenProps.subtitle, ...(isLandscape ? lapTitles : [])])}
      action={
        <IconButton
          icon={ArrowLeftRight}
          label={t('compare.swap')}
          onPress={() => setLapIds(assignLap(pair, 'a', pair.b))}
        />
      }
    >
      <ComparisonLoader
        layout={track.layout}
        pair={pair}
        initialFocus={params.focus}
        onChooseLap={openPicker}
      />
      {pickerSide && (
        <LapPickerSheet
          side={pickerSide}
          pair={pair}
          lapOptions={lapOptions}
          onSelect={(option) => {
            setLapIds(assignLap(pair, pickerSide, option));
            setPickerSide(null);
          }}
          onClose={() => setPickerSide(null)}
        />
      )}
    </StackScreen>
  );
}

/** Returns the lap ids after `option` takes `side`. Taking the other side's lap swaps the two. */
function assignLap(pair: LapPair<LapOption>, side: LapSide, option: LapOption): LapPair<string> {
  const otherLap = pair[getOtherSide(side)];
  const remainingLap = otherLap.id === option.id ? pair[side] : otherLap;
  return createLapPair((candidate) => (candidate === side ? option : remainingLap).id);
}

export function CompareScreen({ route: { params } }: RootScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const query = useOpeningLapCatalog(params.sessionId);
  if (query.data) return <CompareContent catalog={query.data} params={params} />;
  return (
    <StackScreen title={t('compare.title')} isScrollable={false}>
      <QueryView query={query}>{() => <TooFewLaps />}</QueryView>
    </StackScreen>
  );
}
