import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {createStylesHook} from '../../../theme';
import {AppText} from '../AppText';
import {TONE_ICONS} from '../Banner';
import {Button, ButtonRow} from '../Button';
import type {IconComponent} from '../Icon';
import {IconTile} from '../IconTile';
import {Stack} from '../Stack';
import {Overlay} from './Overlay';
import {OverlayTitle} from './OverlayTitle';

export interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel"; `null` removes the button. */
  cancelLabel?: string | null;
  icon?: IconComponent;
  destructive?: boolean;
  /** Extra content between the message and the buttons. */
  children?: ReactNode;
}

interface DialogPanelProps extends DialogOptions {
  onConfirm: () => void;
  onCancel: () => void;
  loading?: boolean;
}

/** A question with two buttons. `useConfirm` is shorter when the dialog has no state of its own. */
export function Dialog({
  visible,
  ...panelProps
}: DialogPanelProps & {visible: boolean}): ReactElement {
  return (
    <Overlay
      visible={visible}
      placement="center"
      label={panelProps.title}
      onClose={panelProps.onCancel}
    >
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}

export function DialogPanel({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  destructive,
  children,
  onConfirm,
  onCancel,
  loading,
}: DialogPanelProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const tone = destructive ? 'danger' : 'info';
  return (
    <View style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <IconTile icon={icon ?? TONE_ICONS[tone]} tone={tone} size={48} />
        <Stack gap="sm">
          <OverlayTitle variant="barTitle">{title}</OverlayTitle>
          {message !== undefined && (
            <AppText variant="bodyLarge" color="textSecondary">
              {message}
            </AppText>
          )}
        </Stack>
        {children}
        <ButtonRow>
          {cancelLabel !== null && (
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
          )}
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, shadows, spacing}) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: {gap: spacing.lg + spacing.xxs, padding: spacing.xl},
}));
