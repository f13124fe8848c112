import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {TINT_CLASSES} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import type {PurchaseOutcome} from '../../../store/entitlement/purchaseThunks';
import {useTheme} from '../../../themes/ThemeProvider';
import {useStoreName} from '../useStoreName';

const OUTCOME_STYLES = {
  granted: {icon: CircleCheck, tone: 'positive'},
  cancelled: {icon: Info, tone: 'muted'},
  refused: {icon: CircleAlert, tone: 'danger'},
  pending: {icon: Hourglass, tone: 'accent'},
  awaitingVerification: {icon: CircleAlert, tone: 'warning'},
  notActive: {icon: CircleAlert, tone: 'warning'},
  nothingToRestore: {icon: Info, tone: 'muted'},
  offline: {icon: WifiOff, tone: 'warning'},
  storeUnavailable: {icon: CircleAlert, tone: 'warning'},
} as const;

export function OutcomeMessage({
  outcome,
}: {
  outcome: PurchaseOutcome;
}): ReactElement {
  const {t} = useTranslation('premium');
  const {colors} = useTheme();
  const {icon: Icon, tone} = OUTCOME_STYLES[outcome];
  const message = t(`outcomes.${outcome}`, {store: useStoreName()});
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-inner px-3 py-2.5 ${TINT_CLASSES[tone]}`}>
      <Icon size={18} color={colors[tone]} />
      <Text variant="caption" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
