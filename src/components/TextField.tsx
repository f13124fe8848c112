import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {MAX_FONT_SCALE} from '../constants/layout';
import {useTheme} from '../themes/ThemeProvider';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
}

function Input({label, className = '', ...props}: InputProps): ReactElement {
  const {colors, colorScheme} = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`min-h-12 font-rubik text-input text-primary ${className}`}
      {...props}
    />
  );
}

/** A labelled input for use inside a card or dialog. */
export function TextField({
  error,
  ...props
}: InputProps & {error?: string}): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" tone="muted">
        {props.label}
      </Text>
      <Input
        className={`rounded-control border bg-screen px-4 ${error ? 'border-danger' : 'border-transparent'}`}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  className = '',
  style,
  ...props
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      className={`flex-row items-center gap-2 rounded-full bg-card pl-4 pr-1 ${className}`}
      style={style}>
      <Search size={18} color={colors.muted} />
      <Input
        placeholder={props.label}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        className="min-w-0 flex-1"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('actions.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
