import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { VehiclePickerSheet } from '@/components/common/VehiclePickerSheet';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { listAccelerationRuns } from '@/database/accelerationRunRepository';
import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { useAccelerationTest } from '../../hooks/useAccelerationTest';
import type { TestSelection } from '../../hooks/useTestSelection';
import { RunSheet } from '../../modals/RunSheet';
import { LiveLayout, liveStyles } from '../LiveLayout';
import { ResultActions } from './ResultActions';
import { RunHistory } from './RunHistory';
import { RunResultCard } from './RunResultCard';
import { TestSelector } from './TestSelector';
import { TestStatusCard } from './TestStatusCard';
import { VehicleStatus } from './VehicleStatus';

interface AccelerationModeProps {
  modeSelector: ReactNode;
  selection: TestSelection;
  isFocused: boolean;
}

function SaveFailureNotice(): ReactElement {
  const { t } = useTranslation();
  const { acceleration } = useAppRuntime().live;
  const retry = useAction(() => acceleration.saveResult());
  return (
    <Notice
      icon={HardDrive}
      tone="danger"
      message={t('acceleration.saveFailed')}
      action={{ label: t('common.tryAgain'), onPress: () => retry.mutate() }}
    />
  );
}

export function AccelerationMode({
  modeSelector,
  selection: { test, vehicle, selectTest, selectVehicle },
  isFocused,
}: AccelerationModeProps): ReactElement {
  const { t } = useTranslation();
  const { acceleration } = useAppRuntime().live;
  const isLandscape = useIsLandscape();
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false);
  const [openRunId, setOpenRunId] = useState<string | null>(null);
  const vehicleId = vehicle?.id ?? null;
  const result = useAccelerationTest(test, vehicleId, isFocused);
  const historyQuery = useDatabaseQuery(['accelerationRuns', vehicleId, test], async (context) =>
    vehicleId === null ? [] : listAccelerationRuns(context.database, vehicleId, test),
  );
  const history = historyQuery.data ?? [];
  const openRun = history.find(({ id }) => id === openRunId);
  const openVehiclePicker = (): void => setIsChoosingVehicle(true);

  function handleRunDeleted(): void {
    if (openRunId === result?.run.id) acceleration.dismissResult();
    setOpenRunId(null);
  }

  const resultActions = result && (
    <ResultActions isSaved={!result.hasSaveFailed} onEditNote={() => setOpenRunId(result.run.id)} />
  );
  const testPanel = (
    <>
      {result?.hasSaveFailed && <SaveFailureNotice />}
      {result && <RunResultCard run={result.run} history={history} />}
      {!result && isFocused && (
        <>
          <TestStatusCard test={test} hasVehicle={!!vehicle} onChooseVehicle={openVehiclePicker} />
          <Text variant="footnote" color="secondaryText" align="center">
            {t('acceleration.closedRoads')}
          </Text>
        </>
      )}
    </>
  );

  return (
    <LiveLayout
      modeSelector={modeSelector}
      status={<VehicleStatus vehicle={vehicle} onChooseVehicle={openVehiclePicker} />}
      action={!isLandscape && resultActions}
    >
      <TestSelector test={test} onChange={selectTest} />
      {isLandscape ? (
        <View style={styles.columns}>
          <ScrollView
            style={styles.column}
            contentContainerStyle={[liveStyles.content, styles.leftContent]}
          >
            {testPanel}
          </ScrollView>
          <View style={styles.column}>
            <RunHistory query={historyQuery} onOpenRun={setOpenRunId} />
            {resultActions && <View style={styles.columnFooter}>{resultActions}</View>}
          </View>
        </View>
      ) : (
        <RunHistory query={historyQuery} header={testPanel} onOpenRun={setOpenRunId} />
      )}
      <VehiclePickerSheet
        isVisible={isChoosingVehicle}
        title={t('live.vehicleTitle')}
        subtitle={t('acceleration.vehicleSubtitle')}
        selectedVehicleId={vehicleId}
        onSelect={selectVehicle}
        onClose={() => setIsChoosingVehicle(false)}
      />
      {openRun && (
        <RunSheet
          run={openRun}
          history={history}
          onDeleted={handleRunDeleted}
          onClose={() => setOpenRunId(null)}
        />
      )}
    </LiveLayout>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  columnFooter: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  leftContent: { paddingRight: 0 },
});
