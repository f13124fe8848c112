import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';

export interface StepProps {
  onComplete: () => void;
}

interface OnboardingPageProps {
  title: string;
  body: string;
  illustration?: ReactNode;
  action: ButtonProps;
  onSkip?: () => void;
  children: ReactNode;
}

export function OnboardingPage({
  title,
  body,
  illustration,
  action,
  onSkip,
  children,
}: OnboardingPageProps): ReactElement {
  const {t} = useTranslation('onboarding');
  return (
    <>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-2.5 py-3">
        <View className="items-center gap-2 px-3 pb-3">
          {illustration && <View className="pb-3">{illustration}</View>}
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text className="text-center">{body}</Text>
        </View>
        {children}
      </ScrollView>
      <View className="gap-1 pt-2">
        <Button {...action} />
        {onSkip && (
          <Touchable
            onPress={onSkip}
            className="min-h-11 items-center justify-center">
            <Text variant="label" tone="muted">
              {t('skip')}
            </Text>
          </Touchable>
        )}
      </View>
    </>
  );
}
