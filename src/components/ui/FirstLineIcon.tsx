import type {ComponentProps, ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useTheme} from '../../theme';
import {MAX_BODY_FONT_SCALE} from './AppText';
import {Icon} from './Icon';
import {Stack} from './Stack';

/** An icon centered on the first line of the body text beside it, at any system text size. */
export function FirstLineIcon(props: ComponentProps<typeof Icon>): ReactElement {
  const {lineHeight} = useTheme().typography.body;
  const {fontScale} = useWindowDimensions();
  const minHeight = lineHeight * Math.min(fontScale, MAX_BODY_FONT_SCALE);
  return (
    <Stack justify="center" style={{minHeight}}>
      <Icon {...props} />
    </Stack>
  );
}
