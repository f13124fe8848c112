import Layers from 'lucide-react-native/icons/layers';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {MAX_QUERY_LENGTH} from '../../../../common/schemas/pois';
import {IconButton} from '../../../components/IconButton';
import {SearchField} from '../../../components/TextField';
import {FLOATING_SHADOW} from '../../../constants/layout';
import {useScreenInsets} from '../../../hooks/useScreenInsets';

interface MapSearchBarProps {
  text: string;
  onTextChange: (text: string) => void;
  onLayersPress: () => void;
  /** Shown under the field, and kept clear of the keyboard and the tab bar. */
  children: ReactNode;
}

export function MapSearchBar({
  text,
  onTextChange,
  onLayersPress,
  children,
}: MapSearchBarProps): ReactElement {
  const {t} = useTranslation('map');
  const insets = useScreenInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.tabBarBottom}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}>
      <View
        pointerEvents="box-none"
        className="flex-1 gap-2 px-3"
        style={{paddingTop: insets.top, paddingBottom: insets.tabBarBottom}}>
        <View className="flex-row items-center gap-2">
          <SearchField
            className="flex-1"
            style={FLOATING_SHADOW}
            label={t('search.label')}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={onTextChange}
          />
          <IconButton
            icon={Layers}
            variant="floating"
            accessibilityLabel={t('layers.title')}
            onPress={onLayersPress}
          />
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
