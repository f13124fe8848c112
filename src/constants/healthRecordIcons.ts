import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import RouteIcon from 'lucide-react-native/icons/route';
import type {TintTone} from '../components/Chip';
import type {HealthRecordType} from '../models/healthRecords';

export const HEALTH_RECORD_ICONS: Record<
  HealthRecordType,
  {icon: LucideIcon; iconTone: TintTone}
> = {
  sleepSamples: {icon: Moon, iconTone: 'sleep'},
  hrvSamples: {icon: Activity, iconTone: 'positive'},
  heartRateSamples: {icon: HeartPulse, iconTone: 'danger'},
  restingHeartRateSamples: {icon: Heart, iconTone: 'danger'},
  stepSamples: {icon: Footprints, iconTone: 'warning'},
  workouts: {icon: RouteIcon, iconTone: 'accent'},
  bloodPressureReadings: {icon: Gauge, iconTone: 'accent'},
};
