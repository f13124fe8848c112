import {useNavigation} from '@react-navigation/native';
import SettingsIcon from 'lucide-react-native/icons/settings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {TabScreen} from '../../components/TabScreen';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {formatDate} from '../../lib/format/formatDate';
import {selectToday} from '../../store/clock/clockSlice';
import {syncHealth} from '../../store/health/syncHealth';
import {useTheme} from '../../themes/ThemeProvider';
import {SyncNotice} from './components/SyncNotice';
import {TodayContent} from './components/TodayContent';

export function TodayScreen(): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const today = useAppSelector(selectToday);
  const isImporting = useAppSelector(
    state => state.healthSync.importProgress !== null,
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshHealth(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(syncHealth());
    setIsRefreshing(false);
  }

  return (
    <TabScreen
      hasBackdrop
      title={t('title')}
      subtitle={formatDate(today, 'full')}
      trailing={
        <IconButton
          icon={SettingsIcon}
          accessibilityLabel={t('openSettings')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'TodayTab',
              params: {screen: 'Settings'},
            })
          }
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !isImporting}
          onRefresh={refreshHealth}
          tintColor={colors.primary}
          colors={[colors.accentFill]}
        />
      }>
      <SyncNotice />
      <TodayContent date={today} />
    </TabScreen>
  );
}
