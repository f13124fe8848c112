import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../../services/components';

export function NativeGradient(props: GradientProps): ReactElement {
  return <LinearGradient {...props} />;
}
