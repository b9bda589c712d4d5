import {useImperativeHandle, useRef, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {
  computeRegion,
  useAppConfig,
  type DateTimePickerProps,
  type MapViewProps,
  type SignaturePadProps,
} from '../../../src/platform';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==';

// RNTL's fireEvent(element, 'confirm', value) finds the handler among the props of an element's
// ancestors, so these components need no event wiring of their own.

/** Driven by `fireEvent(getByTestId('date-time-picker'), 'confirm', '2026-03-01')`. */
export function FakeDateTimePicker({value}: DateTimePickerProps): ReactElement {
  return <View testID="date-time-picker" accessibilityValue={{text: value}} />;
}

/** A press draws a stroke. */
export function FakeSignaturePad({
  ref,
  accessibilityLabel,
  onStrokeEnd,
}: SignaturePadProps): ReactElement {
  const hasStroke = useRef(false);
  useImperativeHandle(ref, () => ({
    clear() {
      hasStroke.current = false;
    },
    readPngBase64: async () => (hasStroke.current ? ONE_PIXEL_PNG : null),
  }));

  function drawStroke() {
    hasStroke.current = true;
    onStrokeEnd?.();
  }

  return <Pressable accessibilityLabel={accessibilityLabel} onPress={drawStroke} />;
}

/** Driven by `fireEvent(getByTestId('map'), 'regionChange', region)`. Markers are buttons. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const {hasMapsKey} = useAppConfig();
  useImperativeHandle(props.ref, () => ({
    fitToPositions: positions => props.onRegionChange?.(computeRegion(positions)),
    moveToRegion: region => props.onRegionChange?.(region),
  }));

  if (!hasMapsKey) {
    return <View>{props.unavailableContent}</View>;
  }
  return (
    <View testID="map" accessibilityLabel={props.accessibilityLabel}>
      {props.markers?.map(({id, accessibilityLabel, onPress, content}) => (
        <Pressable key={id} role="button" accessibilityLabel={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
