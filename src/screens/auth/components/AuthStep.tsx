import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {
  AppText,
  IconTile,
  Screen,
  ScrollContent,
  Stack,
  TopBar,
  type IconComponent,
} from '../../../components/ui';
import {createStylesHook} from '../../../theme';

interface AuthStepProps {
  icon: IconComponent;
  title: string;
  message: string;
  children: ReactNode;
}

/** The layout of the screens that follow Sign-in. */
export function AuthStep({icon, title, message, children}: AuthStepProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <ScrollContent>
        <Stack align="center">
          <IconTile icon={icon} size={64} />
        </Stack>
        <Stack gap="sm" style={styles.heading}>
          <AppText role="heading" variant="pageTitle" align="center">
            {title}
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary" align="center">
            {message}
          </AppText>
        </Stack>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  heading: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
}));
