import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import Bell from 'lucide-react-native/icons/bell';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Ruler from 'lucide-react-native/icons/ruler';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow, SwitchRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {useSettings} from '../../hooks/useSettings';
import {formatInteger, toText} from '../../lib/format/quantity';
import {getSourceName} from '../../lib/sources/getSourceName';
import type {TodayStackParams} from '../../navigation/stacks/TodayStack';
import {PremiumSettingsCard} from '../premium/PremiumSettingsCard';
import {WatchSettingsRow} from '../watch/WatchSettingsRow';

export function SettingsScreen({
  navigation,
}: NativeStackScreenProps<TodayStackParams, 'Settings'>): ReactElement {
  const {t} = useTranslation(['settings', 'exports']);
  const [settings, saveSettings] = useSettings();
  const {preferredSleepSource, maximumHeartRateBpm} = settings;
  return (
    <StackScreen title={t('title')}>
      <PremiumSettingsCard />
      <SectionTitle>{t('sections.display')}</SectionTitle>
      <Card variant="list">
        <SwitchRow
          icon={CircleGauge}
          title={t('ringScores.title')}
          subtitle={t('ringScores.body')}
          value={settings.areRingScoresVisible}
          onChange={areRingScoresVisible =>
            saveSettings({areRingScoresVisible})
          }
        />
        <ListRow
          icon={Palette}
          title={t('appearance.title')}
          subtitle={`${t(`appearance.colorSchemes.${settings.colorScheme}`)} · ${t(`appearance.accents.${settings.accent}`)}`}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          icon={Ruler}
          title={t('units.title')}
          subtitle={t(`units.${settings.unitSystem}.title`)}
          onPress={() => navigation.navigate('Units')}
        />
        <ListRow
          icon={Bell}
          title={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <WatchSettingsRow
          onPress={() => navigation.navigate('WatchSettings')}
        />
      </Card>
      <SectionTitle>{t('sections.health')}</SectionTitle>
      <Card variant="list">
        <ListRow
          icon={Moon}
          iconTone="sleep"
          title={t('sleepSource.title')}
          subtitle={
            preferredSleepSource === null
              ? t('automatic')
              : getSourceName(preferredSleepSource)
          }
          onPress={() => navigation.navigate('SleepSource')}
        />
        <ListRow
          icon={HeartPulse}
          iconTone="danger"
          title={t('heartRate.title')}
          subtitle={
            maximumHeartRateBpm === null
              ? t('heartRate.observed')
              : toText(formatInteger(maximumHeartRateBpm, 'bpm'))
          }
          onPress={() => navigation.getParent()?.navigate('HeartRateSettings')}
        />
      </Card>
      <SectionTitle>{t('sections.data')}</SectionTitle>
      <Card variant="list">
        <ListRow
          icon={Share}
          iconTone="positive"
          title={t('exports:title')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon={KeyRound}
          iconTone="positive"
          title={t('permissions.title')}
          onPress={() => navigation.navigate('Permissions')}
        />
        <ListRow
          icon={ShieldCheck}
          iconTone="positive"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Info}
          iconTone="muted"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </StackScreen>
  );
}
