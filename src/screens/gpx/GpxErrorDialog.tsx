import FileX from 'lucide-react-native/icons/file-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {StateCard} from '../../components/states/StateCard';
import type {GpxErrorCode} from '../../lib/gpx/gpxError';
import {MAX_GPX_FILE_SIZE_MB} from '../../lib/gpx/readGpxParts';

/** `inaccessible` means that the picker or the file system failed before any byte was parsed. */
export type GpxImportFailure = GpxErrorCode | 'inaccessible';

interface GpxErrorDialogProps {
  failure: GpxImportFailure;
  isBusy: boolean;
  onRetry: () => void;
  onClose: () => void;
}

export function GpxErrorDialog({
  failure,
  isBusy,
  onRetry,
  onClose,
}: GpxErrorDialogProps): ReactElement {
  const {t} = useTranslation('gpx');
  return (
    <Dialog title={t('errorDialogTitle')} onClose={onClose}>
      <StateCard
        isCompact
        icon={FileX}
        tone="danger"
        title={t(`errors.${failure}.title`, {maxSizeMb: MAX_GPX_FILE_SIZE_MB})}
        body={t(`errors.${failure}.body`)}
      />
      <Button
        label={t('chooseAnotherFile')}
        isLoading={isBusy}
        onPress={onRetry}
      />
    </Dialog>
  );
}
