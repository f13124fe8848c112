import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {SwitchRow} from '../../components/ListRow';
import {SectionFootnote, SectionTitle} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import type {TodayStackParams} from '../../navigation/stacks/TodayStack';
import {TargetRangesCard} from './components/TargetRangesCard';
import {WatchPagesCard} from './components/WatchPagesCard';
import {WatchStatusRow} from './components/WatchStatusRow';
import {useWatchSettings} from './useWatchSettings';

export function WatchSettingsScreen({
  navigation,
}: NativeStackScreenProps<TodayStackParams, 'WatchSettings'>): ReactElement {
  const {t} = useTranslation('companion');
  const [settings, saveWatchSettings] = useWatchSettings();
  return (
    <StackScreen title={t('title')}>
      <Card variant="list">
        <WatchStatusRow />
        <SwitchRow
          icon={Volume2}
          title={t('speech.title')}
          subtitle={t('speech.body')}
          value={settings.isSpeechEnabled}
          onChange={isSpeechEnabled => saveWatchSettings({isSpeechEnabled})}
        />
      </Card>
      <SectionTitle>{t('pages.title')}</SectionTitle>
      <WatchPagesCard
        onEdit={pageIndex => navigation.navigate('WatchPage', {pageIndex})}
      />
      <SectionFootnote>{t('pages.footnote')}</SectionFootnote>
      <SectionTitle>{t('ranges.title')}</SectionTitle>
      <TargetRangesCard
        onEdit={sport => navigation.navigate('TargetRange', {sport})}
      />
      <SectionFootnote>{t('ranges.footnote')}</SectionFootnote>
    </StackScreen>
  );
}
