import {useMemo} from 'react';
import {createFormatter, type Formatter} from '../lib/format/createFormatter';
import {useServices} from '../services/ServicesContext';
import {useAppSelector} from './useAppStore';

export function useFormatter(): Formatter {
  const unitSystem = useAppSelector(state => state.settings.unitSystem);
  const {uses24HourClock} = useServices().deviceInfo;
  return useMemo(
    () => createFormatter({unitSystem, uses24HourClock}),
    [unitSystem, uses24HourClock],
  );
}
