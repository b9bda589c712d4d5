import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Polyline} from 'react-native-svg';
import {getLongitudeScale} from '../../../domain/coordinates';
import type {MapMarker, MapPolyline, MapRegion, Position} from '../../../platform';
import {createStylesHook} from '../../../theme';

interface LineSketchProps {
  region: MapRegion;
  polylines: MapPolyline[];
  /** Each is anchored at its bottom center. */
  markers?: MapMarker[];
}

/** Wider than any marker, which is centered in it. */
const MARKER_SLOT_WIDTH = 240;

/** Draws the content of a map without a base map, north up, filling its parent. */
export function LineSketch({region, polylines, markers = []}: LineSketchProps): ReactElement {
  const styles = useStyles();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const longitudeScale = getLongitudeScale(region.lat);
  const scale = Math.min(width / (region.lngDelta * longitudeScale), height / region.latDelta);
  const getX = ({lng}: Position) => width / 2 + (lng - region.lng) * longitudeScale * scale;
  const getY = ({lat}: Position) => height / 2 - (lat - region.lat) * scale;

  return (
    <View
      aria-hidden
      style={styles.sketch}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height}>
        {polylines.map(polyline => (
          <Polyline
            key={polyline.id}
            points={polyline.positions.map(vertex => `${getX(vertex)},${getY(vertex)}`).join(' ')}
            fill="none"
            stroke={polyline.color}
            strokeWidth={polyline.width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {markers.map(({id, position, content}) => (
        <View
          key={id}
          style={[
            styles.markerSlot,
            {left: getX(position) - MARKER_SLOT_WIDTH / 2, bottom: height - getY(position)},
          ]}
        >
          {content}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  sketch: {flex: 1, backgroundColor: colors.accentTint},
  markerSlot: {position: 'absolute', width: MARKER_SLOT_WIDTH, alignItems: 'center'},
}));
