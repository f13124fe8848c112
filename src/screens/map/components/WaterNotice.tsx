import Droplet from 'lucide-react-native/icons/droplet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {FLOATING_SHADOW} from '../../../constants/layout';
import {DRINKING_WATER_COLOR} from '../../../themes/mapColors';
import type {DrinkingWater} from '../useDrinkingWater';

/** Says why the drinking-water layer shows nothing. */
export function WaterNotice({
  status,
  retry,
}: DrinkingWater): ReactElement | null {
  const {t} = useTranslation(['map', 'common']);
  if (status === 'off' || status === 'ready') {
    return null;
  }
  return (
    <View
      aria-busy={status === 'loading'}
      className="min-h-9 max-w-full flex-row items-center gap-2 self-center rounded-card bg-card px-4"
      style={FLOATING_SHADOW}>
      <Droplet size={14} color={DRINKING_WATER_COLOR} />
      <Text role="status" variant="captionStrong" className="shrink py-2">
        {t(`water.${status}`)}
      </Text>
      {status === 'failed' && (
        <Touchable className="min-h-11 justify-center" onPress={() => retry()}>
          <Text variant="captionStrong" tone="accent">
            {t('common:actions.retry')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
