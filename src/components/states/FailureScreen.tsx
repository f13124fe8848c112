import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {StateCard} from './StateCard';

interface FailureScreenProps {
  cause: 'startup' | 'newerStorage' | 'crash';
  onRetry: () => void;
}

/** Fills the window when the app itself cannot be shown. */
export function FailureScreen({
  cause,
  onRetry,
}: FailureScreenProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollView
      className="bg-screen"
      contentContainerClassName="grow justify-center px-3 py-16">
      <StateCard
        icon={CircleAlert}
        tone="warning"
        title={t(`errors.${cause}.title`)}
        body={t(`errors.${cause}.body`)}
        action={{label: t('actions.retry'), onPress: onRetry}}
      />
    </ScrollView>
  );
}
