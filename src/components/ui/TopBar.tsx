import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createStylesHook} from '../../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {OverlayTitle} from './overlay/OverlayTitle';
import {Row, Stack} from './Stack';

interface TopBarProps {
  title?: string;
  subtitle?: ReactNode;
  /** Shows a back button. */
  onBack?: () => void;
  /** Shows a close button, for forms. */
  onClose?: () => void;
  /** Trailing controls, usually `IconButton`s. */
  actions?: ReactNode;
}

export function TopBar({title, subtitle, onBack, onClose, actions}: TopBarProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Row gap="md" style={styles.bar}>
      {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      <Stack fill>
        {title !== undefined && (
          <OverlayTitle variant="barTitle" numberOfLines={2}>
            {title}
          </OverlayTitle>
        )}
        {typeof subtitle === 'string' ? (
          <AppText color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Stack>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  bar: {paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md},
}));
