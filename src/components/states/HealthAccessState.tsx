import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHealthAccess} from '../../hooks/useHealthAccess';
import {useAppSelector} from '../../hooks/useAppStore';
import {StateCard} from './StateCard';

/** Explains why the health store cannot be read. While it can be, renders `fallback`. */
export function HealthAccessState({
  fallback = null,
}: {
  fallback?: ReactElement | null;
}): ReactElement | null {
  const {t} = useTranslation();
  const storeState = useAppSelector(state => state.healthSync.storeState);
  const {storeName: store, requestAccess, openSettings} = useHealthAccess();
  if (storeState === 'available') {
    return fallback;
  }
  const isRequestable = storeState === 'notRequested';
  return (
    <StateCard
      icon={isRequestable ? HeartPulse : HeartOff}
      title={t(`healthAccess.${storeState}.title`, {store})}
      body={t(`healthAccess.${storeState}.body`, {store})}
      action={{
        label: t(`healthAccess.${storeState}.action`, {store}),
        onPress: isRequestable ? () => requestAccess() : openSettings,
      }}
    />
  );
}
