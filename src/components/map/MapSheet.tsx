import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {FLOATING_SHADOW} from '../../constants/layout';
import {useTheme} from '../../themes/ThemeProvider';
import {RESTING_SNAP_INDEX, type MapSheetLayout} from './useMapSheetLayout';

interface MapSheetProps {
  layout: MapSheetLayout;
  surface: 'card' | 'screen';
  /** The height that covers the end of the sheet: the home indicator, or a footer. */
  bottomInset: number;
  /** Lets the user swipe the sheet away. */
  onClose?: () => void;
  children: ReactNode;
}

export function MapSheet({
  layout,
  surface,
  bottomInset,
  onClose,
  children,
}: MapSheetProps): ReactElement {
  const {colors} = useTheme();
  return (
    <BottomSheet
      index={RESTING_SNAP_INDEX}
      snapPoints={layout.snapHeights}
      enableDynamicSizing={false}
      enablePanDownToClose={onClose !== undefined}
      // The default merges the whole sheet into one element for screen readers.
      accessible={false}
      // Leaves horizontal drags to sliders and charts.
      activeOffsetY={[-8, 8]}
      failOffsetX={[-8, 8]}
      backgroundStyle={[
        FLOATING_SHADOW,
        {backgroundColor: colors[surface], borderRadius: 28},
      ]}
      handleIndicatorStyle={{
        width: 36,
        backgroundColor: colors.muted,
        opacity: 0.4,
      }}
      onChange={layout.setSnapIndex}
      onClose={onClose}>
      {/* A dialog opened from the sheet is its descendant, and needs the first tap while the keyboard is open. */}
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}>
        <View className="px-3" style={{paddingBottom: bottomInset}}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
