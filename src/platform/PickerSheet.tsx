import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../theme';

interface PickerSheetProps {
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Presents a picker that has no dialog of its own, under a Cancel and Done toolbar. */
export function PickerSheet({onConfirm, onCancel, children}: PickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const renderButton = (label: string, onPress: () => void) => (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View style={styles.backdrop} onTouchEnd={onCancel} />
        <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <View style={styles.toolbar}>
            {renderButton(t('common.cancel'), onCancel)}
            {renderButton(t('common.done'), onConfirm)}
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({colors, radii, sizes, spacing, typography}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  backdrop: {flex: 1},
  sheet: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  toolbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  button: {minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xl},
  pressed: {opacity: 0.6},
  buttonLabel: {...typography.value, color: colors.accent},
}));
