import type {SerializedError} from '@reduxjs/toolkit';
import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {QueryError} from '../../store/baseApi';
import {StateCard} from './StateCard';

const ERROR_ICONS: Record<QueryError['code'], LucideIcon> = {
  offline: WifiOff,
  timeout: Hourglass,
  outOfRange: MapPinOff,
  notFound: RouteOff,
  invalidArgument: CircleAlert,
  unavailable: CircleAlert,
  local: CircleAlert,
};

/** The same request would fail the same way. */
const PERMANENT_ERROR_CODES = ['outOfRange', 'notFound', 'invalidArgument'];

export function getErrorCode({
  code,
}: QueryError | SerializedError): QueryError['code'] {
  return code !== undefined && code in ERROR_ICONS
    ? (code as QueryError['code'])
    : 'local';
}

interface ErrorStateProps {
  error: QueryError | SerializedError;
  onRetry: () => void;
  isCompact?: boolean;
}

/** A failed query, including "Needs connection". */
export function ErrorState({
  error,
  onRetry,
  isCompact,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const code = getErrorCode(error);
  return (
    <StateCard
      icon={ERROR_ICONS[code]}
      tone="warning"
      title={t(`errors.${code}.title`)}
      body={t(`errors.${code}.body`)}
      isCompact={isCompact}
      action={
        PERMANENT_ERROR_CODES.includes(code)
          ? undefined
          : {
              label: t('actions.retry'),
              variant: 'secondary',
              onPress: () => onRetry(),
            }
      }
    />
  );
}
