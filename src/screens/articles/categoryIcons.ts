import type {LucideIcon} from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Zap from 'lucide-react-native/icons/zap';
import type {TintTone} from '../../components/Chip';
import type {ArticleCategory} from '../../models/article';

export const CATEGORY_ICONS: Record<
  ArticleCategory,
  {icon: LucideIcon; tone: TintTone}
> = {
  recovery: {icon: Zap, tone: 'positive'},
  sleep: {icon: Moon, tone: 'sleep'},
  body: {icon: HeartPulse, tone: 'danger'},
  workouts: {icon: Footprints, tone: 'accent'},
  routes: {icon: Route, tone: 'warning'},
};
