import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useScreenInsets} from '../hooks/useScreenInsets';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** A header that is itself a card, with a round back button. */
export function ScreenHeader({
  title,
  subtitle,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2.5 rounded-card bg-card p-2">
      <IconButton
        icon={ChevronLeft}
        variant="inset"
        accessibilityLabel={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface StackScreenProps extends ScreenHeaderProps {
  /** False when the child fills the screen or is a virtualised list. */
  isScrollable?: boolean;
  /** Stays below the scrolling content: the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: a card header above a column of cards. */
export function StackScreen({
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: StackScreenProps): ReactElement {
  const insets = useScreenInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
      <View
        className="flex-1 gap-2.5 bg-screen px-3"
        style={{paddingTop: insets.top}}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            className="rounded-t-card"
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}>
            <View
              className="gap-2.5"
              style={{paddingBottom: footer ? 0 : insets.bottom}}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1 gap-2.5">{children}</View>
        )}
        {footer && (
          <View className="gap-2" style={{paddingBottom: insets.bottom}}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
