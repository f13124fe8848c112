import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {FLOATING_SHADOW} from '../constants/layout';
import {useScreenInsets} from '../hooks/useScreenInsets';
import {IconBadge} from './IconBadge';
import {Text} from './Text';

const TOAST_STYLES = {
  success: {icon: CircleCheck, tone: 'positive'},
  error: {icon: CircleAlert, tone: 'danger'},
  info: {icon: Info, tone: 'accent'},
} as const;

type ToastType = keyof typeof TOAST_STYLES;

function ToastCard({
  type,
  message,
}: {
  type: ToastType;
  message?: string;
}): ReactElement {
  return (
    <View
      className="mx-3 flex-row items-center gap-3 rounded-card bg-card py-2.5 pl-2.5 pr-5"
      style={FLOATING_SHADOW}>
      <IconBadge {...TOAST_STYLES[type]} />
      <Text variant="label" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({text1}) => <ToastCard type="success" message={text1} />,
  error: ({text1}) => <ToastCard type="error" message={text1} />,
  info: ({text1}) => <ToastCard type="info" message={text1} />,
};

export function showToast(type: ToastType, message: string): void {
  Toast.show({type, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  return <Toast config={toastConfig} topOffset={useScreenInsets().top} />;
}
