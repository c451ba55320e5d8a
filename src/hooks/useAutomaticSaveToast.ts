import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toastStore';

import { useAppRuntime } from './useAppRuntime';
import { useRecorder } from './useLive';

/** Announces a recording that was recovered, or that stopped at the time limit. */
export function useAutomaticSaveToast(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useAppRuntime().live;
  const automaticSave = useRecorder((snapshot) => snapshot.automaticSave);

  useEffect(() => {
    if (!automaticSave) return;
    const { reason, sessionId } = automaticSave;
    recorder.acknowledgeAutomaticSave();
    showToast({
      message: t(`live.automaticSave.${reason}`),
      tone: 'success',
      action: {
        label: t('live.openSession'),
        onPress: () => navigation.navigate('SessionDetail', { sessionId }),
      },
    });
  }, [automaticSave, navigation, recorder, t]);
}
