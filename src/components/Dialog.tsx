import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useScreenInsets} from '../hooks/useScreenInsets';
import {ThemeScope} from '../themes/ThemeProvider';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {Text} from './Text';

const FADE_DURATION_MS = 150;

/**
 * Replaces the modal's own animation. While that plays, iOS refuses to present another dialog,
 * a picker or the share sheet.
 */
function FadeIn({children}: {children: ReactNode}): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.value = withTiming(1, {duration: FADE_DURATION_MS});
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  return (
    <Animated.View style={[{flex: 1}, fadeStyle]}>{children}</Animated.View>
  );
}

interface DialogProps {
  title: string;
  onClose: () => void;
  /** False where a stray tap would discard typed text. */
  isBackdropDismissible?: boolean;
  children: ReactNode;
}

/** A card at the bottom of the screen, above the keyboard. It shows while it is mounted. */
export function Dialog({
  title,
  onClose,
  isBackdropDismissible = true,
  children,
}: DialogProps): ReactElement {
  const {t} = useTranslation();
  const insets = useScreenInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}>
      <FadeIn>
        <ThemeScope>
          <Pressable
            accessible={false}
            tabIndex={-1}
            className="absolute inset-0 bg-black/50"
            onPress={isBackdropDismissible ? onClose : undefined}
          />
          <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={{flex: 1, justifyContent: 'flex-end'}}>
            <View
              className="mx-3 shrink rounded-[28px] bg-card"
              style={{marginTop: insets.top, marginBottom: insets.bottom}}>
              <View className="flex-row items-center gap-2 py-3 pl-5 pr-3">
                <Text role="heading" variant="value" className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  variant="inset"
                  accessibilityLabel={t('actions.close')}
                  onPress={onClose}
                />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-5 pb-5">
                {children}
              </ScrollView>
            </View>
          </KeyboardAvoidingView>
        </ThemeScope>
      </FadeIn>
    </Modal>
  );
}

interface ConfirmDialogProps extends Pick<DialogProps, 'title' | 'onClose'> {
  body: string;
  confirmLabel: string;
  isConfirming?: boolean;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  body,
  confirmLabel,
  isConfirming,
  onConfirm,
  ...props
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog {...props}>
      <Text tone="muted">{body}</Text>
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={isConfirming}
        onPress={onConfirm}
      />
      <Button
        variant="plain"
        label={t('actions.cancel')}
        onPress={props.onClose}
      />
    </Dialog>
  );
}
