import Bug from 'lucide-react-native/icons/bug';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Receipt from 'lucide-react-native/icons/receipt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/Dialog';
import {ListRow, SwitchRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {showToast} from '../../components/ToastHost';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useHealthAccess} from '../../hooks/useHealthAccess';
import {useSettings} from '../../hooks/useSettings';
import {eraseAppData} from '../../store/settings/eraseAppData';

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const {storeName} = useHealthAccess();
  const [settings, saveSettings] = useSettings();
  const [eraseStep, setEraseStep] = useState<'idle' | 'confirming' | 'erasing'>(
    'idle',
  );

  async function eraseData(): Promise<void> {
    setEraseStep('erasing');
    const isErased = await dispatch(eraseAppData());
    setEraseStep('idle');
    showToast(
      isErased ? 'success' : 'error',
      t(isErased ? 'privacy.erased' : 'privacy.eraseFailed'),
    );
  }

  return (
    <StackScreen title={t('privacy.title')}>
      <SectionTitle>{t('privacy.localSection')}</SectionTitle>
      <Card variant="list">
        <ListRow
          icon={Smartphone}
          iconTone="positive"
          title={t('privacy.healthTitle')}
          subtitle={t('privacy.healthBody')}
        />
      </Card>
      <SectionTitle>{t('privacy.remoteSection')}</SectionTitle>
      <Card variant="list">
        <ListRow
          icon={MapPinned}
          title={t('privacy.mapTitle')}
          subtitle={t('privacy.mapBody')}
        />
        <ListRow
          icon={Receipt}
          title={t('privacy.receiptTitle')}
          subtitle={t('privacy.receiptBody')}
        />
        <SwitchRow
          icon={Bug}
          title={t('privacy.diagnosticsTitle')}
          subtitle={t('privacy.diagnosticsBody')}
          value={settings.isDiagnosticsEnabled}
          onChange={isDiagnosticsEnabled =>
            saveSettings({isDiagnosticsEnabled})
          }
        />
      </Card>
      <Button
        variant="danger"
        icon={Trash}
        label={t('privacy.erase')}
        onPress={() => setEraseStep('confirming')}
      />
      {eraseStep !== 'idle' && (
        <ConfirmDialog
          title={t('privacy.eraseTitle')}
          body={t('privacy.eraseBody', {store: storeName})}
          confirmLabel={t('privacy.eraseConfirm')}
          isConfirming={eraseStep === 'erasing'}
          onConfirm={eraseData}
          onClose={() => setEraseStep('idle')}
        />
      )}
    </StackScreen>
  );
}
