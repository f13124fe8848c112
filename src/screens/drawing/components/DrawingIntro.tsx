import Move from 'lucide-react-native/icons/move';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Pointer from 'lucide-react-native/icons/pointer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {routeSportSchema} from '../../../../common/schemas/routing';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {draftSportChanged} from '../../../store/routeDraft/routeDraftSlice';
import {useTheme} from '../../../themes/ThemeProvider';

const HINTS = [
  {key: 'tap', icon: Pointer},
  {key: 'drag', icon: PencilLine},
  {key: 'move', icon: Move},
] as const;

/** Shown until the first point, after which the sport is fixed: it decides which paths a segment may use. */
export function DrawingIntro(): ReactElement {
  const {t} = useTranslation(['drawing', 'common']);
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const sport = useAppSelector(state => state.routeDraft.sport);
  return (
    <>
      <SegmentedControl
        isInset
        options={routeSportSchema.options.map(value => ({
          value,
          label: t(`common:sports.${value}`),
        }))}
        value={sport}
        onChange={value => dispatch(draftSportChanged(value))}
      />
      <View className="flex-row flex-wrap gap-2">
        {HINTS.map(({key, icon: Icon}) => (
          <View key={key} className="grow basis-[4.75rem] items-center gap-1">
            <Icon size={18} color={colors.accent} />
            <Text variant="caption" tone="muted" className="text-center">
              {t(`hints.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
