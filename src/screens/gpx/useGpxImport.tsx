import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/ToastHost';
import {useAppDispatch} from '../../hooks/useAppStore';
import {GpxError} from '../../lib/gpx/gpxError';
import {readGpxParts, type GpxPart} from '../../lib/gpx/readGpxParts';
import {useServices} from '../../services/ServicesContext';
import {saveGpxPart} from '../../store/gpx/saveGpxPart';
import {GpxErrorDialog, type GpxImportFailure} from './GpxErrorDialog';
import {GpxPartDialog} from './GpxPartDialog';

type Prompt = {parts: GpxPart[]} | {failure: GpxImportFailure};

interface GpxImport {
  /** Opens the file picker, saves the route and opens its preview. */
  importGpx: () => Promise<void>;
  isImporting: boolean;
  /** The part choice or the error; the caller renders it. */
  gpxImportDialog: ReactElement | null;
}

export function useGpxImport(): GpxImport {
  const {t} = useTranslation();
  const {files, crashReporter} = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const [isImporting, setIsImporting] = useState(false);
  const closePrompt = (): void => setPrompt(null);

  async function importPart(part: GpxPart): Promise<void> {
    setIsImporting(true);
    try {
      const routeId = await dispatch(saveGpxPart(part));
      navigation.navigate('RoutePreview', {routeId});
    } catch {
      showToast('error', t('errors.saveFailed'));
    } finally {
      closePrompt();
      setIsImporting(false);
    }
  }

  async function importGpx(): Promise<void> {
    setIsImporting(true);
    try {
      const file = await files.pickFile();
      const parts = file ? await readGpxParts(file) : [];
      if (parts.length === 1) {
        await importPart(parts[0]);
      } else {
        setPrompt(file && {parts});
      }
    } catch (error) {
      if (error instanceof GpxError) {
        setPrompt({failure: error.code});
      } else {
        crashReporter.record(error, 'importGpx');
        setPrompt({failure: 'inaccessible'});
      }
    } finally {
      setIsImporting(false);
    }
  }

  const gpxImportDialog =
    prompt &&
    ('parts' in prompt ? (
      <GpxPartDialog
        parts={prompt.parts}
        isBusy={isImporting}
        onImport={importPart}
        onClose={closePrompt}
      />
    ) : (
      <GpxErrorDialog
        failure={prompt.failure}
        isBusy={isImporting}
        onRetry={importGpx}
        onClose={closePrompt}
      />
    ));
  return {importGpx, isImporting, gpxImportDialog};
}
