import type {LucideIcon} from 'lucide-react-native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Watch from 'lucide-react-native/icons/watch';
import Zap from 'lucide-react-native/icons/zap';
import type {TintTone} from '../../components/Chip';
import type {PremiumFeature} from '../../lib/entitlement/featureAccess';

export const FEATURE_ICONS: Record<
  PremiumFeature,
  {icon: LucideIcon; tone: TintTone}
> = {
  prescribedWorkout: {icon: Zap, tone: 'positive'},
  sleepBalance: {icon: Moon, tone: 'sleep'},
  poiCollection: {icon: Landmark, tone: 'warning'},
  olderFlyovers: {icon: Mountain, tone: 'positive'},
  unlimitedDrawnRoutes: {icon: PencilLine, tone: 'accent'},
  fullHistory: {icon: CalendarRange, tone: 'sleep'},
  reports: {icon: Stethoscope, tone: 'danger'},
  extraExportFormats: {icon: Download, tone: 'accent'},
  watchCustomization: {icon: Watch, tone: 'warning'},
};
