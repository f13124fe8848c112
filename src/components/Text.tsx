import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {MAX_FONT_SCALE} from '../constants/layout';

const VARIANT_CLASSES = {
  display: 'font-rubik-semibold text-display',
  title: 'font-rubik-semibold text-title',
  value: 'font-rubik-semibold text-value',
  heading: 'font-rubik-medium text-heading',
  label: 'font-rubik-medium text-body',
  body: 'font-rubik text-body',
  captionStrong: 'font-rubik-medium text-caption',
  caption: 'font-rubik text-caption',
  micro: 'font-rubik text-micro',
};

const TONE_CLASSES = {
  primary: 'text-primary',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  positive: 'text-positive',
  warning: 'text-warning',
  danger: 'text-danger',
  sleep: 'text-sleep',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
/** Each tone is also a key of the palette, for icons. */
export type TextTone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
