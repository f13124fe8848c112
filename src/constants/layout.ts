export const MIN_TOUCH_SIZE = 44;
export const SCREEN_GUTTER = 12;
export const TAB_BAR_HEIGHT = 62;
export const MAX_FONT_SCALE = 2;

export const FLOATING_SHADOW = {boxShadow: '0 4px 16px rgba(10, 20, 30, 0.16)'};

export const FONT_FAMILIES = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  semibold: 'Rubik-SemiBold',
};
