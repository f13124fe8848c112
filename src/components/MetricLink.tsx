import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PressableProps} from 'react-native';
import type {MetricKey} from '../models/metricKey';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

interface MetricLinkProps extends PressableProps {
  metricKey: MetricKey;
}

/** Makes a displayed number open its article. */
export function MetricLink({
  metricKey,
  ...props
}: MetricLinkProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      hitSlop={10}
      accessibilityHint={t('article.hint')}
      testID={`metric-${metricKey}`}
      onPress={() => navigation.navigate('Article', {metricKey})}
      {...props}
    />
  );
}

export function InfoButton({
  metricKey,
  title,
}: {
  metricKey: MetricKey;
  title: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Info}
      variant="plain"
      className="-m-3 ml-0"
      accessibilityLabel={t('article.about', {title})}
      onPress={() => navigation.navigate('Article', {metricKey})}
    />
  );
}
