import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useServices} from '../services/ServicesContext';
import {useTheme} from '../themes/ThemeProvider';

/** The diagonal gradient that fills its parent. */
export function Backdrop(): ReactElement {
  const {Gradient} = useServices().components;
  return (
    <Gradient
      colors={useTheme().backdropColors}
      locations={[0, 0.22, 0.58, 0.95]}
      start={{x: 0.1, y: 0}}
      end={{x: 0.75, y: 1}}
      style={StyleSheet.absoluteFill}
    />
  );
}
