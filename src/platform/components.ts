import type {ComponentType, ReactNode, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Position} from './services';

/** The picker presents itself while it is mounted; unmount it in `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock string: `2026-03-01` for a date, `06:00` for a time. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface SignaturePadHandle {
  clear(): void;
  /** Base64 PNG on a white background, or null when nothing is drawn. */
  readPngBase64(): Promise<string | null>;
}

export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  onStrokeEnd?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A center and the visible span in degrees. */
export interface MapRegion extends Position {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  /** Android draws `content` once, so the id must change whenever the content does. */
  id: string;
  position: Position;
  content: ReactNode;
  /** The point of `content` that lies on `position`. Defaults to `bottom`. */
  anchor?: 'bottom' | 'center';
  /** A higher one is drawn on top. The SDKs ignore the order of the list. Defaults to 0. */
  zIndex?: number;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapPolyline {
  id: string;
  positions: Position[];
  color: string;
  width: number;
}

export interface MapViewHandle {
  fitToPositions(positions: Position[]): void;
  moveToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  /** `computeRegion(positions)` gives the region that fits a set of positions. */
  initialRegion: MapRegion;
  markers?: MapMarker[];
  polylines?: MapPolyline[];
  /** When false, the map ignores touches. Defaults to true. */
  isInteractive?: boolean;
  /** Called when the map is ready and after every pan, zoom or move. */
  onRegionChange?: (region: MapRegion) => void;
  /** Rendered instead of the map when the build has no Maps key. */
  unavailableContent: ReactNode;
  /** Rendered over the map from the load timeout until its first tiles load. */
  loadTimeoutContent?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export interface PlatformComponents {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  MapView: ComponentType<MapViewProps>;
}
