import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  type ImageStyle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useImageUri} from '../../redux';
import {createStylesHook, useTheme} from '../../theme';
import type {FormPhoto} from '../../types/entities';
import {AppText, Icon, Stack} from '../ui';

interface PhotoImageProps {
  photo: Pick<FormPhoto, 'localUri' | 'remoteKey'>;
  rendition?: 'thumbnail' | 'full';
  resizeMode?: 'cover' | 'contain';
  /** Omits the spinner and the text that explains a missing image, for small thumbnails. */
  isCompact?: boolean;
  /** Gives the image its size. */
  style?: StyleProp<ViewStyle>;
  /** Applies only once there is an image. */
  imageStyle?: StyleProp<ImageStyle>;
}

/** A photo or signature from this device or from the server. Its parent provides the label. */
export function PhotoImage({
  photo,
  rendition = 'thumbnail',
  resizeMode = 'cover',
  isCompact = false,
  style,
  imageStyle,
}: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const image = useImageUri(photo, rendition);
  // The thumbnail is usually cached, so it shows while the full image downloads, and offline.
  const needsThumbnail = rendition === 'full' && image.status !== 'ready';
  const thumbnail = useImageUri(needsThumbnail ? photo : undefined, 'thumbnail');
  const {uri, status} = needsThumbnail && thumbnail.status === 'ready' ? thumbnail : image;
  return (
    <Stack gap="xs" align="center" justify="center" style={[styles.frame, style]}>
      {uri !== undefined && (
        <Image
          aria-hidden
          source={{uri}}
          resizeMode={resizeMode}
          // Android otherwise decodes the whole 1,920 px file for each thumbnail.
          resizeMethod="resize"
          style={[StyleSheet.absoluteFill, imageStyle]}
        />
      )}
      {status === 'loading' && !isCompact && (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      {(status === 'missing' || status === 'failed') && (
        <>
          <Icon icon={status === 'missing' ? CloudUpload : ImageOff} size={24} tone="neutral" />
          {!isCompact && (
            <AppText variant="captionStrong" tone="neutral" align="center">
              {t(`photos.${status}`)}
            </AppText>
          )}
        </>
      )}
    </Stack>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  frame: {overflow: 'hidden', backgroundColor: tones.neutral.background},
}));
