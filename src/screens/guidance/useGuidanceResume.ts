import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectIsGuidanceRunning} from '../../store/guidance/guidanceSelectors';

/** Reopens the guidance screen when the UI mounts during a session, as it does after the app was killed. */
export function useGuidanceResume(): void {
  const navigation = useNavigation();
  const [wasRunningAtMount] = useState(useAppSelector(selectIsGuidanceRunning));
  useEffect(() => {
    if (wasRunningAtMount) {
      navigation.navigate('Guidance');
    }
  }, [wasRunningAtMount, navigation]);
}
