import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapIcon from 'lucide-react-native/icons/map';
import Sun from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';
import {Touchable} from '../components/Touchable';
import {FLOATING_SHADOW, TAB_BAR_HEIGHT} from '../constants/layout';
import {useScreenInsets} from '../hooks/useScreenInsets';
import {useTheme} from '../themes/ThemeProvider';
import type {TabParams} from './routeParams';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  TodayTab: Sun,
  BodyTab: HeartPulse,
  WorkoutsTab: Footprints,
  MapTab: MapIcon,
  ArticlesTab: BookOpen,
};

/** A screen hides the bar with `navigation.getParent().setOptions(HIDDEN_TAB_BAR_OPTIONS)`. */
export const HIDDEN_TAB_BAR_OPTIONS = {tabBarStyle: {display: 'none'}} as const;

/** The floating pill. It shows on the first screen of each tab. */
export function TabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useScreenInsets();
  const focusedRoute = state.routes[state.index];
  const isStackPushed = (focusedRoute.state?.index ?? 0) > 0;
  if (
    isStackPushed ||
    descriptors[focusedRoute.key].options.tabBarStyle ===
      HIDDEN_TAB_BAR_OPTIONS.tabBarStyle
  ) {
    return null;
  }
  return (
    <View
      role="tablist"
      className="absolute inset-x-4 flex-row rounded-full border border-track bg-card px-2"
      style={[
        FLOATING_SHADOW,
        {bottom: insets.bottom, height: TAB_BAR_HEIGHT},
      ]}>
      {state.routes.map(route => {
        const name = route.name as keyof TabParams;
        const Icon = TAB_ICONS[name];
        const isFocused = route === focusedRoute;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${name}`)}
            className="flex-1 items-center justify-center gap-1"
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name, route.params);
            }}>
            <Icon size={22} color={isFocused ? colors.accent : colors.muted} />
            {/* As in the system tab bar, large text uses the content viewer instead of scaling. */}
            <Text
              allowFontScaling={false}
              className={`text-[11px] ${isFocused ? 'font-rubik-medium text-accent' : 'font-rubik text-muted'}`}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
