import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {createStylesHook, lightTheme} from '../../theme';
import type {PdfLayout} from '../../types/api';

interface PdfThumbnailProps {
  layout: PdfLayout;
  photosPerPage: number;
  width: number;
}

interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

// A letter page in tenths of an inch. Paper looks the same in both themes.
const PAGE = {width: 85, height: 110};
const MARGIN = 7;
const CONTENT_WIDTH = PAGE.width - 2 * MARGIN;
const PHOTO_GAP = 2;
const CAPTION_HEIGHT = 3;
const PHOTO_TOPS: Record<PdfLayout, number> = {table: 53, card: 46, photoSheet: 27};
const {colors, tones} = lightTheme;

function computePhotoFrames(top: number, photoCount: number): Frame[] {
  const columnCount = photoCount > 2 ? 2 : 1;
  const rowCount = Math.ceil(photoCount / columnCount);
  const width = (CONTENT_WIDTH + PHOTO_GAP) / columnCount - PHOTO_GAP;
  const availableHeight = (PAGE.height - MARGIN - top + PHOTO_GAP) / rowCount - PHOTO_GAP;
  const height = Math.min(availableHeight - CAPTION_HEIGHT, width * 0.75);
  return Array.from({length: photoCount}, (_, index) => ({
    x: MARGIN + (index % columnCount) * (width + PHOTO_GAP),
    y: top + Math.floor(index / columnCount) * (height + CAPTION_HEIGHT + PHOTO_GAP),
    width,
    height,
  }));
}

/** A sketch of one PDF page. */
export function PdfThumbnail({layout, photosPerPage, width}: PdfThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.page}>
      <Svg
        width={width}
        height={(width * PAGE.height) / PAGE.width}
        viewBox={`0 0 ${PAGE.width} ${PAGE.height}`}
      >
        <Rect x={MARGIN} y={6} width={6} height={6} rx={1.2} fill={colors.primary} />
        <Rect x={15.5} y={6.5} width={30} height={2} rx={1} fill={colors.ink} />
        <TextLine x={15.5} y={10.2} width={20} />
        <Rect x={MARGIN} y={14} width={CONTENT_WIDTH} height={0.5} fill={colors.primary} />
        {layout === 'table' && <TableSketch />}
        {layout === 'card' && <CardSketch />}
        {layout === 'photoSheet' && <PhotoSheetSketch />}
        {computePhotoFrames(PHOTO_TOPS[layout], photosPerPage).map((frame, index) => (
          <PhotoSketch key={index} {...frame} />
        ))}
      </Svg>
    </View>
  );
}

function TextLine(props: Omit<Frame, 'height'>): ReactElement {
  return <Rect {...props} height={1.3} rx={0.65} fill={colors.border} opacity={0.6} />;
}

function TableSketch(): ReactElement {
  return (
    <G>
      <Rect x={MARGIN} y={18} width={CONTENT_WIDTH} height={4.5} fill={colors.primary} />
      {[22.5, 28, 33.5, 39, 44.5].map(y => (
        <G key={y}>
          {[9, 26, 43, 60].map(x => (
            <TextLine key={x} x={x} y={y + 2} width={12} />
          ))}
          <Rect x={MARGIN} y={y + 5.2} width={CONTENT_WIDTH} height={0.3} fill={colors.skeleton} />
        </G>
      ))}
    </G>
  );
}

function CardSketch(): ReactElement {
  return (
    <G>
      <Rect x={MARGIN} y={18} width={CONTENT_WIDTH} height={6} fill={colors.accentTint} />
      <Rect x={9} y={20} width={26} height={2} rx={1} fill={colors.primary} />
      {[24, 33.5].flatMap(y =>
        [0, 1, 2].map(column => {
          const x = MARGIN + (column * CONTENT_WIDTH) / 3;
          const cell = {x, y, width: CONTENT_WIDTH / 3, height: 9.5};
          return (
            <G key={`${x},${y}`}>
              <Rect {...cell} fill="none" stroke={tones.neutral.border} strokeWidth={0.4} />
              <TextLine x={x + 2} y={y + 2.2} width={9} />
              <Rect x={x + 2} y={y + 5.4} width={15} height={1.6} rx={0.8} fill={colors.ink} />
            </G>
          );
        }),
      )}
    </G>
  );
}

function PhotoSheetSketch(): ReactElement {
  return (
    <G>
      <Rect x={MARGIN} y={18} width={26} height={2} rx={1} fill={colors.primary} />
      <TextLine x={MARGIN} y={22.2} width={58} />
    </G>
  );
}

/** A road that runs to the horizon, above its caption. */
function PhotoSketch({x, y, width, height}: Frame): ReactElement {
  return (
    <G>
      <G transform={`translate(${x} ${y}) scale(${width / 100} ${height / 100})`}>
        <Rect width={100} height={100} fill={tones.info.border} />
        <Rect y={40} width={100} height={60} fill={tones.success.border} />
        <Path d="M46 40h8l34 60H12z" fill={tones.neutral.solid} />
        <Path d="M49.7 46h.6l.3 12h-1.2zM49.2 68h1.6l.5 24h-2.6z" fill={colors.paper} />
      </G>
      <Circle cx={x + width * 0.82} cy={y + height * 0.2} r={height * 0.08} fill={colors.paper} />
      <TextLine x={x} y={y + height + 1.2} width={width * 0.6} />
    </G>
  );
}

const useStyles = createStylesHook(({shadows}) => ({
  page: {
    borderRadius: 4,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
}));
