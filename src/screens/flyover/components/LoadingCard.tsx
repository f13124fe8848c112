import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {StateCard} from '../../../components/states/StateCard';
import {useTheme} from '../../../themes/ThemeProvider';

export function LoadingCard(): ReactElement {
  const {t} = useTranslation('flyover');
  const {colors} = useTheme();
  return (
    <StateCard
      icon={MountainSnow}
      title={t('loading.title')}
      body={t('loading.body')}>
      <ActivityIndicator color={colors.accent} />
    </StateCard>
  );
}
