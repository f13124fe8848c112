import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/ToastHost';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {RecapCommand, RecapExportEvent} from '../../lib/recap/protocol';
import {
  shareRecapFile,
  type EncodedRecap,
} from '../../store/workouts/shareRecapFile';

export type RecapExportState =
  | {status: 'idle' | 'sharing'}
  | {status: 'encoding'; ratio: number}
  /** The phone could not encode video; the user decides whether to share the closing card. */
  | {status: 'imageOffered'; recap: EncodedRecap};

export interface RecapExport {
  state: RecapExportState;
  startExport(): void;
  cancelExport(): void;
  shareRecap(recap: EncodedRecap): Promise<void>;
  handleExportEvent(event: RecapExportEvent): void;
}

export function useRecapExport(
  sendCommand: (command: RecapCommand) => void,
  fileStem: string,
): RecapExport {
  const {t} = useTranslation('recap');
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RecapExportState>({status: 'idle'});
  const currentExport = useRef({exportId: 0, base64Chunks: [] as string[]});

  /** Discards the received chunks, and any later event of the same export. */
  function resetExport(): void {
    currentExport.current = {
      exportId: currentExport.current.exportId + 1,
      base64Chunks: [],
    };
  }

  function finishExport(isSuccessful: boolean): void {
    resetExport();
    setState({status: 'idle'});
    if (!isSuccessful) {
      showToast('error', t('export.failed'));
    }
  }

  async function shareRecap(recap: EncodedRecap): Promise<void> {
    setState({status: 'sharing'});
    finishExport(await dispatch(shareRecapFile(recap, fileStem)));
  }

  return {
    state,
    shareRecap,
    startExport() {
      resetExport();
      setState({status: 'encoding', ratio: 0});
      sendCommand({type: 'export', exportId: currentExport.current.exportId});
    },
    cancelExport() {
      sendCommand({type: 'cancelExport'});
      finishExport(true);
    },
    handleExportEvent(event) {
      const {exportId, base64Chunks} = currentExport.current;
      if (event.exportId !== exportId) {
        return;
      }
      if (event.type === 'exportProgress') {
        setState({status: 'encoding', ratio: event.ratio});
      } else if (event.type === 'exportChunk') {
        base64Chunks.push(event.base64);
      } else if (event.type === 'exportFailed') {
        finishExport(false);
      } else if (event.format === 'png') {
        setState({
          status: 'imageOffered',
          recap: {format: 'png', base64Chunks},
        });
      } else {
        void shareRecap({format: 'mp4', base64Chunks});
      }
    },
  };
}
