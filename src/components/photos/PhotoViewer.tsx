import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ImageSize} from '../../platform';
import {createStylesHook} from '../../theme';
import type {FormPhoto} from '../../types/entities';
import {AppText, Footer, IconButton, Overlay, Row, Stack} from '../ui';
import {PhotoImage} from './PhotoImage';
import {PhotoWatermark} from './PhotoWatermark';
import {ZoomableView} from './ZoomableView';

interface PhotoViewerProps {
  photos: readonly FormPhoto[];
  initialIndex: number;
  title: string;
  timeZone?: string;
  onClose: () => void;
  /** Controls for the visible photo. Without them, the viewer shows its caption. */
  renderControls?: (photo: FormPhoto, index: number) => ReactNode;
}

/** Covers the screen while it is mounted. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  return (
    <Overlay visible placement="fullScreen" label={props.title} onClose={props.onClose}>
      <ViewerContent {...props} />
    </Overlay>
  );
}

function fitInside({width, height}: ImageSize, bounds: ImageSize): ImageSize {
  const ratio = Math.min(bounds.width / width, bounds.height / height);
  return {width: width * ratio, height: height * ratio};
}

function ViewerContent({
  photos,
  initialIndex,
  title,
  timeZone,
  onClose,
  renderControls,
}: PhotoViewerProps): ReactElement | null {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  // An id rather than an index, so that the same photo stays visible when it is reordered.
  const [photoId, setPhotoId] = useState(photos[initialIndex]?.id);
  const [viewport, setViewport] = useState<ImageSize>({width: 0, height: 0});
  const index = Math.max(
    photos.findIndex(({id}) => id === photoId),
    0,
  );
  const photo = photos[index];
  if (!photo) {
    return null;
  }

  const showNeighbor = (step: -1 | 1) => setPhotoId((photos[index + step] ?? photo).id);
  const position = t('photos.position', {number: index + 1, total: photos.length});
  const controls = renderControls?.(photo, index);

  return (
    <GestureHandlerRootView style={[styles.viewer, {paddingTop: insets.top}]}>
      <StatusBar barStyle="light-content" />
      <Row gap="xs" style={styles.bar}>
        <IconButton variant="onMedia" icon={X} label={t('common.close')} onPress={onClose} />
        <Stack fill>
          <AppText role="heading" variant="sectionTitle" color="onMedia" numberOfLines={1}>
            {title}
          </AppText>
          <AppText color="onMedia">{position}</AppText>
        </Stack>
        {photos.length > 1 && (
          <>
            <IconButton
              variant="onMedia"
              icon={ChevronLeft}
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() => showNeighbor(-1)}
            />
            <IconButton
              variant="onMedia"
              icon={ChevronRight}
              label={t('photos.next')}
              disabled={index === photos.length - 1}
              onPress={() => showNeighbor(1)}
            />
          </>
        )}
      </Row>
      <View
        style={styles.stage}
        onLayout={({nativeEvent: {layout}}) =>
          setViewport({width: layout.width, height: layout.height})
        }
      >
        <ZoomableView
          key={photo.id}
          viewport={viewport}
          content={fitInside(photo, viewport)}
          onSwipe={showNeighbor}
        >
          <View accessible role="img" aria-label={photo.caption || position} style={styles.image}>
            <PhotoImage photo={photo} rendition="full" style={styles.image} />
          </View>
        </ZoomableView>
      </View>
      <PhotoWatermark photo={photo} timeZone={timeZone} size="large" />
      {controls ? (
        <Footer>{controls}</Footer>
      ) : (
        <View style={[styles.caption, {marginBottom: insets.bottom}]}>
          <AppText variant="bodyLarge" color="onMedia">
            {photo.caption}
          </AppText>
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(({colors, spacing}) => ({
  viewer: {flex: 1, backgroundColor: colors.mediaBackground},
  bar: {padding: spacing.sm},
  stage: {flex: 1, overflow: 'hidden'},
  image: {flex: 1},
  caption: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
}));
