import type {LucideIcon} from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type {Sport} from '../models/healthRecords';

export const SPORT_ICONS: Record<Sport, LucideIcon> = {
  run: SportShoe,
  walk: Footprints,
  ride: Bike,
  swim: WavesLadder,
  other: Dumbbell,
};
