import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useImageUri} from '../../redux';
import {createStylesHook} from '../../theme';
import type {FormPhoto} from '../../types/entities';
import {AppText, Icon, Stack} from '../ui';

interface PhotoImageProps {
  photo: Pick<FormPhoto, 'localUri' | 'remoteKey'>;
  rendition?: 'thumbnail' | 'full';
  resizeMode?: 'cover' | 'contain';
  /** Leaves out the text that explains a missing image, for small thumbnails. */
  isCompact?: boolean;
  /** Gives the image its size. */
  style?: StyleProp<ViewStyle>;
}

/** A photo or signature from this device or from the server. Its parent provides the label. */
export function PhotoImage({
  photo,
  rendition = 'thumbnail',
  resizeMode = 'cover',
  isCompact = false,
  style,
}: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const image = useImageUri(photo, rendition);
  // Offline, the thumbnail may be cached although the full image is not.
  const needsFallback = rendition === 'full' && image.status === 'failed';
  const fallback = useImageUri(needsFallback ? photo : undefined, 'thumbnail');
  const {uri, status} = needsFallback ? fallback : image;
  return (
    <Stack gap="xs" align="center" justify="center" style={[styles.frame, style]}>
      {uri !== undefined && (
        <Image
          aria-hidden
          source={{uri}}
          resizeMode={resizeMode}
          // Android otherwise decodes the whole 1,920 px file for each thumbnail.
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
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
