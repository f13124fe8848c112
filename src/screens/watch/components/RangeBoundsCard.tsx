import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CardHeader} from '../../../components/Card';
import {StepSlider} from '../../../components/map/StepSlider';
import {QuantityText} from '../../../components/MetricValue';
import {useFormatter} from '../../../hooks/useFormatter';
import {toText} from '../../../lib/format/quantity';
import {
  createRangeScale,
  getBoundSteps,
  listBoundSteps,
  moveBound,
} from '../../../lib/watch/rangeScale';
import {formatRangeValue, isShownAsPace} from '../../../lib/watch/targetRanges';
import type {
  RangeBounds,
  TargetRangeSport,
  TargetRangeType,
} from '../../../models/watchSettings';

interface RangeBoundsCardProps {
  sport: TargetRangeSport;
  type: TargetRangeType;
  bounds: RangeBounds;
  onChange: (bounds: RangeBounds) => void;
}

export function RangeBoundsCard({
  sport,
  type,
  bounds,
  onChange,
}: RangeBoundsCardProps): ReactElement {
  const {t} = useTranslation('companion');
  const formatter = useFormatter();
  const scale = createRangeScale(sport, type, formatter.units.long);
  const boundSteps = getBoundSteps(scale, bounds);
  return (
    <Card>
      {(['lower', 'upper'] as const).map(bound => {
        const label = t(
          `ranges.bounds.${isShownAsPace(sport, type) ? 'pace' : type}.${bound}`,
        );
        const quantity = formatRangeValue(
          formatter,
          sport,
          type,
          scale.toValue(boundSteps[bound]),
        );
        return (
          <View key={bound}>
            <CardHeader
              title={label}
              trailing={<QuantityText quantity={quantity} />}
            />
            <StepSlider
              steps={listBoundSteps(scale, bound)}
              value={boundSteps[bound]}
              valueText={toText(quantity)}
              labels={{
                slider: label,
                decrease: t('ranges.decrease', {bound: label}),
                increase: t('ranges.increase', {bound: label}),
              }}
              onChange={step => onChange(moveBound(scale, bounds, bound, step))}
            />
          </View>
        );
      })}
    </Card>
  );
}
