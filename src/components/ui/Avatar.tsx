import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../../theme';
import {AppText} from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  /** For people who are not active, such as invitees. */
  muted?: boolean;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter]) => firstCharacter?.toUpperCase()).join('');
}

export function Avatar({name, size = 44, muted = false}: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, muted && styles.muted, {width: size, height: size}]}>
      <AppText
        variant={size < 40 ? 'captionStrong' : 'cardTitle'}
        color={muted ? 'textSecondary' : 'onPrimary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, tones}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  muted: {
    backgroundColor: tones.neutral.background,
    borderWidth: 1,
    borderColor: tones.neutral.border,
  },
}));
