import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {formatDate} from '../../../lib/format/formatDate';
import {addDays, toDayIndex} from '../../../lib/time/localDate';
import type {DateRange, LocalDate} from '../../../models/localDate';

interface RangePagerProps {
  range: DateRange;
  /** The first and last dates that can be reached. */
  limits: DateRange;
  onChangeEndDate: (endDate: LocalDate) => void;
}

/** Names `range`, and moves it back or forward by its own length. */
export function RangePager({
  range: {startDate, endDate},
  limits,
  onChangeEndDate,
}: RangePagerProps): ReactElement {
  const {t} = useTranslation('body');
  const nextEndDate = addDays(
    endDate,
    toDayIndex(endDate) - toDayIndex(startDate) + 1,
  );
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const dateLabels = [
    formatDate(startDate, isSameYear ? 'dayMonth' : 'dayMonthYear'),
    formatDate(endDate, 'dayMonthYear'),
  ];
  return (
    <View className="-m-3 -mb-2 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        accessibilityLabel={t('pager.earlier')}
        isDisabled={startDate <= limits.startDate}
        onPress={() => onChangeEndDate(addDays(startDate, -1))}
      />
      <Text
        variant="captionStrong"
        tone="muted"
        className="flex-1 py-2 text-center">
        {dateLabels.map(label => label.replace(/ /g, '\u00A0')).join(' – ')}
      </Text>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        accessibilityLabel={t('pager.later')}
        isDisabled={endDate >= limits.endDate}
        onPress={() =>
          onChangeEndDate(
            nextEndDate < limits.endDate ? nextEndDate : limits.endDate,
          )
        }
      />
    </View>
  );
}
