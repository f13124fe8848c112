import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, View} from 'react-native';
import {Backdrop} from '../../components/Backdrop';
import {useScreenInsets} from '../../hooks/useScreenInsets';
import {useSettings} from '../../hooks/useSettings';
import {HealthStep} from './components/HealthStep';
import {LocationStep, NotificationsStep} from './components/PermissionSteps';
import {WelcomeStep} from './components/WelcomeStep';

const STEPS = [WelcomeStep, HealthStep, LocationStep, NotificationsStep];

export function OnboardingScreen(): ReactElement {
  const {t} = useTranslation('onboarding');
  const insets = useScreenInsets();
  const [, saveSettings] = useSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  useEffect(() => {
    if (stepIndex === 0) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setStepIndex(stepIndex - 1);
        return true;
      },
    );
    return () => subscription.remove();
  }, [stepIndex]);

  function completeStep(): void {
    if (stepIndex < STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      void saveSettings({isOnboardingComplete: true});
    }
  }

  return (
    <View
      className="flex-1 bg-screen px-3"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <Backdrop />
      <View
        accessible
        role="img"
        aria-label={t('progress', {
          step: stepIndex + 1,
          totalCount: STEPS.length,
        })}
        className="flex-row justify-center gap-1.5 py-2">
        {STEPS.map((_, index) => (
          <View
            key={index}
            className={`h-1.5 rounded-full bg-primary ${index === stepIndex ? 'w-6' : 'w-1.5 opacity-30'}`}
          />
        ))}
      </View>
      <Step onComplete={completeStep} />
    </View>
  );
}
