import partition from 'lodash/partition';
import Activity from 'lucide-react-native/icons/activity';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Braces from 'lucide-react-native/icons/braces';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import RouteIcon from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SectionFootnote, SectionTitle} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {showToast} from '../../components/ToastHost';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {
  EXPORT_FORMATS,
  isExportFormatAvailable,
  type ExportFormat,
} from '../../lib/export/exportFormats';
import {selectFeatureAccess} from '../../store/entitlement/entitlementSelectors';
import {exportHistory} from '../../store/export/exportThunks';
import {importBackup} from '../../store/export/importBackup';
import {useTheme} from '../../themes/ThemeProvider';
import {useExportTask} from './useExportTask';

const FORMAT_ICONS = {
  json: Braces,
  gpx: RouteIcon,
  csv: Table,
  pdf: FileText,
  fit: Activity,
};

function RestoreRow(): ReactElement {
  const {t} = useTranslation('exports');
  const dispatch = useAppDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restoreBackup(): Promise<void> {
    setIsRestoring(true);
    const result = await dispatch(importBackup());
    setIsRestoring(false);
    if (result.status === 'restored') {
      showToast(
        'success',
        t('restore.done', {
          routes: t('restore.routeCount', {count: result.routeCount}),
          tags: t('restore.tagCount', {count: result.tagCount}),
        }),
      );
    } else if (result.status === 'refused') {
      showToast('error', t(`restore.errors.${result.code}`));
    }
  }

  return (
    <ListRow
      icon={ArchiveRestore}
      iconTone="positive"
      title={t('restore.title')}
      subtitle={t('restore.body')}
      trailing={isRestoring ? <ActivityIndicator /> : undefined}
      onPress={isRestoring ? undefined : restoreBackup}
    />
  );
}

export function ExportScreen(): ReactElement {
  const {t} = useTranslation('exports');
  const access = useAppSelector(selectFeatureAccess);
  const requirePremium = usePremiumGate();
  const {colors} = useTheme();
  const {progressCard, startExport} = useExportTask();
  const [availableFormats, lockedFormats] = partition(EXPORT_FORMATS, format =>
    isExportFormatAvailable(format, access),
  );

  function renderFormatRow(
    format: ExportFormat,
    isLocked: boolean,
  ): ReactElement {
    const exportFormat = (): Promise<void> =>
      startExport(control => exportHistory(format, control));
    return (
      <ListRow
        key={format}
        icon={FORMAT_ICONS[format]}
        title={format.toUpperCase()}
        subtitle={t(`formats.${format}`)}
        trailing={
          isLocked ? <Lock size={18} color={colors.muted} /> : undefined
        }
        onPress={
          isLocked
            ? () => requirePremium('extraExportFormats', exportFormat)
            : exportFormat
        }
      />
    );
  }

  return (
    <StackScreen title={t('title')} footer={progressCard}>
      <SectionTitle>
        {t(access.fullHistory ? 'scope.full' : 'scope.limited')}
      </SectionTitle>
      <Card variant="list">
        {availableFormats.map(format => renderFormatRow(format, false))}
      </Card>
      {lockedFormats.length > 0 && (
        <>
          <SectionTitle>{t('lockedFormats')}</SectionTitle>
          <Card variant="list">
            {lockedFormats.map(format => renderFormatRow(format, true))}
          </Card>
        </>
      )}
      <SectionFootnote>{t('footnote')}</SectionFootnote>
      <SectionTitle>{t('restore.section')}</SectionTitle>
      <Card variant="list">
        <RestoreRow />
      </Card>
    </StackScreen>
  );
}
