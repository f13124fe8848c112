import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmDialog} from '../../components/Dialog';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {
  selectGuidanceDisplay,
  selectGuidancePath,
  selectGuidanceSession,
  selectIsGuidanceRunning,
} from '../../store/guidance/guidanceSelectors';
import {guidanceEnded} from '../../store/guidance/guidanceSlice';
import {GuidanceView} from './components/GuidanceView';

/** Shows the store's guidance session, and closes when that session ends. */
export function GuidanceScreen(): ReactElement {
  const {t} = useTranslation('guidance');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectGuidanceSession);
  const path = useAppSelector(selectGuidancePath);
  const display = useAppSelector(selectGuidanceDisplay);
  const isRunning = useAppSelector(selectIsGuidanceRunning);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  function endGuidance(): void {
    dispatch(guidanceEnded());
  }
  const requestLeave = (): void =>
    isRunning ? setIsConfirmingEnd(true) : endGuidance();

  usePreventRemove(session !== null, requestLeave);
  useEffect(() => {
    if (!session) {
      navigation.goBack();
    }
  }, [session, navigation]);

  if (!session || !path || !display) {
    return <View className="flex-1 bg-screen" />;
  }
  return (
    <>
      <GuidanceView
        session={session}
        path={path}
        display={display}
        onLeave={requestLeave}
      />
      {isConfirmingEnd && isRunning && (
        <ConfirmDialog
          title={t('endDialog.title')}
          body={t('endDialog.body')}
          confirmLabel={t('endDialog.confirm')}
          onConfirm={endGuidance}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </>
  );
}
