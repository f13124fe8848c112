import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TabScreen} from '../../components/TabScreen';
import {useHealthAccess} from '../../hooks/useHealthAccess';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import type {LocalDate} from '../../models/localDate';
import type {BodyScreenProps} from '../../navigation/stacks/BodyStack';
import {BloodPressureSection} from '../bloodPressure/BloodPressureSection';
import {CalendarDialog} from './components/CalendarDialog';
import {DailyContent} from './components/DailyContent';
import {BODY_SECTIONS, HAS_SECTION_DATA} from './dailySections';
import {useDateLimits} from './useDateLimits';
import {useDayLabel} from './useDayLabel';

export function BodyScreen({
  navigation,
  route,
}: BodyScreenProps<'Body'>): ReactElement {
  const {t} = useTranslation(['body', 'bloodPressure']);
  const getDayLabel = useDayLabel();
  const requirePremium = usePremiumGate();
  const {storeName} = useHealthAccess();
  const limits = useDateLimits();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = limits.endDate;
  const {section = 'sleep', date = today} = route.params ?? {};

  function selectDate(selectedDate: LocalDate): void {
    // Without a date parameter the screen follows the clock past midnight.
    navigation.setParams({
      date: selectedDate === today ? undefined : selectedDate,
    });
  }

  const sectionControl = (
    <SegmentedControl
      options={BODY_SECTIONS.map(value => ({
        value,
        label: t(`sections.${value}`),
      }))}
      value={section}
      onChange={value => navigation.setParams({section: value})}
    />
  );

  if (section === 'bloodPressure') {
    return (
      <TabScreen
        title={t('title')}
        subtitle={t('bloodPressure:subtitle', {store: storeName})}
        trailing={
          <Button
            icon={FileText}
            label={t('bloodPressure:report')}
            onPress={() =>
              requirePremium('reports', () =>
                navigation.navigate('BloodPressureReport'),
              )
            }
          />
        }>
        {sectionControl}
        <BloodPressureSection />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('title')}
      subtitle={date === today ? t(`${section}.today`) : getDayLabel(date)}
      trailing={
        <IconButton
          icon={CalendarDays}
          accessibilityLabel={t('calendar.title')}
          onPress={() => setIsCalendarOpen(true)}
        />
      }>
      {sectionControl}
      <DailyContent
        section={section}
        date={date}
        limits={limits}
        onSelectDate={selectDate}
      />
      {isCalendarOpen && (
        <CalendarDialog
          selectedDate={date}
          limits={limits}
          hasData={HAS_SECTION_DATA[section]}
          onSelect={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </TabScreen>
  );
}
