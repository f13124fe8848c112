import type {LucideIcon} from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {Maneuver} from '../../../../common/schemas/routing';

export const MANEUVER_ICONS: Record<Maneuver['type'], LucideIcon> = {
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  sharpLeft: ArrowDownLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  sharpRight: ArrowDownRight,
  uTurn: Undo2,
};
