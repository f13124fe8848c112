import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {useMapColorScheme} from './useMapColorScheme';

/** Keeps the status bar legible over a map whose colour scheme differs from the app's. */
export function MapStatusBar(): ReactElement | null {
  const barStyle =
    useMapColorScheme() === 'dark' ? 'light-content' : 'dark-content';
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
