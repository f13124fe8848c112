import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppIcon} from '../../components/AppIcon';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {openExternalUrl} from '../../components/openExternalUrl';
import {SectionFootnote} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {Text} from '../../components/Text';
import type {TodayStackParams} from '../../navigation/stacks/TodayStack';
import {useServices} from '../../services/ServicesContext';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function AboutScreen({
  navigation,
}: NativeStackScreenProps<TodayStackParams, 'About'>): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {appVersion} = useServices().deviceInfo;
  return (
    <StackScreen title={t('about.title')}>
      <Card className="items-center">
        <AppIcon size={72} />
        <Text variant="title">{t('common:appName')}</Text>
        <Text variant="caption" tone="muted" className="-mt-2">
          {t('about.version', {version: appVersion})}
        </Text>
      </Card>
      <Card variant="list">
        <ListRow
          icon={MapIcon}
          title={t('about.mapTitle')}
          subtitle={t('about.mapBody')}
          onPress={() => openExternalUrl(OPENSTREETMAP_COPYRIGHT_URL)}
        />
        <ListRow
          icon={Mountain}
          title={t('about.elevationTitle')}
          subtitle={t('about.elevationBody')}
        />
        <ListRow
          icon={ScrollText}
          title={t('about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
      <SectionFootnote>{t('about.disclaimer')}</SectionFootnote>
    </StackScreen>
  );
}
