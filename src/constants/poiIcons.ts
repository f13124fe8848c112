import type {LucideIcon} from 'lucide-react-native';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Building from 'lucide-react-native/icons/building';
import Droplet from 'lucide-react-native/icons/droplet';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import Trees from 'lucide-react-native/icons/trees';
import type {PoiCategory} from '../../common/schemas/pois';

export const POI_ICONS: Record<PoiCategory, LucideIcon> = {
  town: Building,
  street: Signpost,
  landmark: Landmark,
  viewpoint: Binoculars,
  park: Trees,
  drinkingWater: Droplet,
  other: MapPin,
};
