import uniq from 'lodash/uniq';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ToggleChip} from '../../../components/Chip';
import {Dialog} from '../../../components/Dialog';
import {SwitchRow} from '../../../components/ListRow';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useSettings} from '../../../hooks/useSettings';
import {
  filterTracks,
  getTrackYear,
  type HeatmapFilter,
} from '../../../lib/loops/heatmap';
import type {PastTrack} from '../../../lib/loops/pastTracks';
import {SPORTS} from '../../../models/healthRecords';
import {COLOR_SCHEME_PREFERENCES} from '../../../models/settings';

export interface LayerOptions {
  isHeatmapVisible: boolean;
  heatmapFilter: HeatmapFilter;
  isWaterVisible: boolean;
}

export const INITIAL_LAYER_OPTIONS: LayerOptions = {
  isHeatmapVisible: true,
  heatmapFilter: {sport: null, year: null},
  isWaterVisible: false,
};

interface FilterChipsProps<Value> {
  options: {value: Value | null; label: string}[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterChips<Value>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {options.map(option => (
        <ToggleChip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface LayersDialogProps {
  options: LayerOptions;
  tracks: PastTrack[];
  onChange: (options: LayerOptions) => void;
  onClose: () => void;
}

export function LayersDialog({
  options,
  tracks,
  onChange,
  onClose,
}: LayersDialogProps): ReactElement {
  const {t} = useTranslation(['map', 'common']);
  const [{mapColorScheme}, saveSettings] = useSettings();
  const {heatmapFilter} = options;
  const sportOptions = SPORTS.filter(sport =>
    tracks.some(({workout}) => workout.sport === sport),
  ).map(value => ({value, label: t(`common:sports.${value}`)}));
  const yearOptions = uniq(tracks.map(getTrackYear)).map(value => ({
    value,
    label: String(value),
  }));
  const changeFilter = (changes: Partial<HeatmapFilter>): void =>
    onChange({...options, heatmapFilter: {...heatmapFilter, ...changes}});

  return (
    <Dialog title={t('layers.title')} onClose={onClose}>
      <View>
        <SwitchRow
          icon={Flame}
          iconTone="sleep"
          title={t('layers.heatmap')}
          subtitle={
            tracks.length === 0
              ? t('layers.noTracks')
              : t('layers.trackCount', {
                  count: filterTracks(tracks, heatmapFilter).length,
                })
          }
          value={options.isHeatmapVisible}
          onChange={isHeatmapVisible =>
            onChange({...options, isHeatmapVisible})
          }
        />
        {options.isHeatmapVisible && tracks.length > 0 && (
          <>
            <FilterChips
              options={[
                {value: null, label: t('layers.allSports')},
                ...sportOptions,
              ]}
              value={heatmapFilter.sport}
              onChange={sport => changeFilter({sport})}
            />
            <FilterChips
              options={[
                {value: null, label: t('layers.allYears')},
                ...yearOptions,
              ]}
              value={heatmapFilter.year}
              onChange={year => changeFilter({year})}
            />
          </>
        )}
        <SwitchRow
          icon={Droplet}
          title={t('layers.water')}
          subtitle={t('layers.waterDetail')}
          value={options.isWaterVisible}
          onChange={isWaterVisible => onChange({...options, isWaterVisible})}
        />
      </View>
      <Text variant="captionStrong" tone="muted">
        {t('layers.colorScheme')}
      </Text>
      <SegmentedControl
        isInset
        options={COLOR_SCHEME_PREFERENCES.map(value => ({
          value,
          label: t(`layers.colorSchemes.${value}`),
        }))}
        value={mapColorScheme ?? 'system'}
        onChange={value =>
          saveSettings({mapColorScheme: value === 'system' ? null : value})
        }
      />
    </Dialog>
  );
}
