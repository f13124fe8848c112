import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useScreenInsets} from '../hooks/useScreenInsets';
import {Backdrop} from './Backdrop';
import {Text} from './Text';

/** Keeps a one-word title whole beside two buttons on the narrowest phone. */
const MAX_TITLE_FONT_SCALE = 1.5;

interface TabScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  hasBackdrop?: boolean;
  /** False when the child is a virtualised list; pad its end with `useScreenInsets().tabBarBottom`. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The first screen of a tab: a large title above a column of cards. */
export function TabScreen({
  title,
  subtitle,
  trailing,
  hasBackdrop = false,
  isScrollable = true,
  refreshControl,
  children,
}: TabScreenProps): ReactElement {
  const insets = useScreenInsets();
  const header = (
    <View className="flex-row items-center gap-2 pl-2 pr-1 pt-1">
      <View className="flex-1">
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && <Text>{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
  return (
    <View className="flex-1 bg-screen" style={{paddingTop: insets.top}}>
      {hasBackdrop && <Backdrop />}
      {/* Android does not resize an edge-to-edge window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        {isScrollable ? (
          <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}>
            <View
              className="gap-2.5 px-3"
              style={{paddingBottom: insets.tabBarBottom}}>
              {header}
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1 gap-2.5 px-3">
            {header}
            {children}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
