import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../themes/ThemeProvider';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  tone?: 'accent' | 'danger';
  isLoading?: boolean;
  onPress: () => void;
}

/** An icon above its label, for a row of secondary actions. */
export function ActionTile({
  icon: Icon,
  label,
  tone = 'accent',
  isLoading = false,
  onPress,
}: ActionTileProps): ReactElement {
  const color = useTheme().colors[tone];
  return (
    <Touchable
      onPress={onPress}
      disabled={isLoading}
      aria-busy={isLoading}
      className="min-h-12 min-w-14 grow items-center justify-center gap-1 px-1">
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon size={20} color={color} />
      )}
      <Text variant="captionStrong">{label}</Text>
    </Touchable>
  );
}
