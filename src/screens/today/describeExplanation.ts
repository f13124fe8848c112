import {i18n} from '../../i18n';
import {formatMinutes, toText} from '../../lib/format/quantity';
import type {
  RecommendationExplanation,
  Requirement,
} from '../../lib/scoring/explainRecommendation';

const t = i18n.getFixedT(null, 'today');

function formatValue(input: Requirement['input'], value: number): string {
  return input === 'asleepMin' ? toText(formatMinutes(value)) : String(value);
}

/** One sentence on what would have changed the recommendation. */
export function describeExplanation({
  recommendation,
  alternative,
  requirements,
}: RecommendationExplanation): string {
  const required = requirements
    .map(({input, requiredValue}) =>
      t(`explanation.inputs.${input}`, {
        value: formatValue(input, requiredValue),
      }),
    )
    .join(t('explanation.and'));
  const actual = requirements
    .map(({input, actualValue}) => formatValue(input, actualValue))
    .join(t('explanation.and'));
  if (alternative === null) {
    return t('explanation.avoidRest', {required, actual});
  }
  return t(
    recommendation === 'hard' ? 'explanation.lowered' : 'explanation.raised',
    {alternative: i18n.t(`recommendations.${alternative}`), required, actual},
  );
}
