import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {showToast} from '../../components/ToastHost';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {
  ExportControl,
  ExportResult,
} from '../../store/export/exportThunks';
import type {AppThunk} from '../../store/storeTypes';

interface ExportTask {
  /** A card with progress and Cancel while an export runs; otherwise null. It is no modal, as iOS cannot present the share sheet over one that is closing. */
  progressCard: ReactElement | null;
  startExport(
    createThunk: (control: ExportControl) => AppThunk<Promise<ExportResult>>,
  ): Promise<void>;
}

/** Runs one export at a time, and cancels it when the screen closes. */
export function useExportTask(): ExportTask {
  const {t} = useTranslation(['exports', 'common']);
  const dispatch = useAppDispatch();
  const controllerRef = useRef<AbortController>(null);
  const [percentage, setPercentage] = useState<number | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progressCard:
      percentage === null ? null : (
        <Card>
          <CardHeader
            title={t('progress')}
            trailing={<Text tone="muted">{percentage}%</Text>}
          />
          <ProgressBar
            ratio={percentage / 100}
            accessibilityLabel={t('progress')}
          />
          <Button
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={() => controllerRef.current?.abort()}
          />
        </Card>
      ),
    async startExport(createThunk) {
      if (controllerRef.current) {
        return;
      }
      controllerRef.current = new AbortController();
      setPercentage(0);
      const result = await dispatch(
        createThunk({
          signal: controllerRef.current.signal,
          onProgress: ratio => setPercentage(Math.floor(ratio * 100)),
        }),
      );
      controllerRef.current = null;
      setPercentage(null);
      if (result === 'failed') {
        showToast('error', t('failed'));
      }
    },
  };
}
