import type {ReactNode, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {LocalDate} from '../models/localDate';

export interface GradientProps {
  colors: string[];
  locations?: number[];
  /** Fractions of the view's size. */
  start: {x: number; y: number};
  end: {x: number; y: number};
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface WebViewHandle {
  /** Arrives in the page as a `message` event on `window`. */
  postMessage(message: string): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  html: string;
  isScriptEnabled: boolean;
  accessibilityLabel: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (message: string) => void;
  /** The view never navigates; it reports the link instead. */
  onLinkPress?: (url: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface DatePickerProps {
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  accessibilityLabel: string;
  onChange: (date: LocalDate) => void;
}
