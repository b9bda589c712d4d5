import '../../../dev/jest/nativeModules';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Platform, Text} from 'react-native';
import GoogleMap from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import SignatureCanvas from 'react-native-signature-canvas';
import {fakeConfig} from '../../../dev/fakes/memory/services';
import {createI18n} from '../../i18n';
import {PlatformProvider, type MapViewHandle, type MapViewProps, type SignaturePadHandle} from '..';
import {createNativeServices} from '.';

jest.mock('react-native-reanimated', () => ({useReducedMotion: jest.fn(() => false)}));

const services = createNativeServices();
const nativeView = {animateToRegion: jest.fn(), readSignature: jest.fn()};

function renderWithProviders(element: ReactElement, hasMapsKey = true) {
  render(
    <PlatformProvider services={services} config={{...fakeConfig, hasMapsKey}}>
      <I18nextProvider i18n={createI18n('en')}>{element}</I18nextProvider>
    </PlatformProvider>,
    {createNodeMock: () => nativeView},
  );
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

describe('DateTimePicker', () => {
  const onConfirm = jest.fn();

  test('on iOS, Done confirms the wall-clock date of the wheels', () => {
    renderWithProviders(
      <services.DateTimePicker
        mode="date"
        value="2026-02-10"
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />,
    );

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2026, 2, 1, 23));
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onConfirm).toHaveBeenLastCalledWith('2026-03-01');
  });

  test('on Android, accepting the dialog unchanged confirms the initial time', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    renderWithProviders(
      <services.DateTimePicker
        mode="time"
        value="06:05"
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />,
    );

    const [{value, onValueChange}] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    onValueChange?.({nativeEvent: {timestamp: value.getTime(), utcOffset: 0}}, value);

    expect(onConfirm).toHaveBeenLastCalledWith('06:05');
  });
});

describe('SignaturePad', () => {
  const ref = createRef<SignaturePadHandle>();

  beforeEach(() =>
    renderWithProviders(<services.SignaturePad ref={ref} accessibilityLabel="Signature" />),
  );

  test('returns null before the first stroke', async () => {
    expect(await ref.current?.readPngBase64()).toBeNull();
  });

  test("returns the base64 content of the library's data URL", async () => {
    const canvas = screen.UNSAFE_getByType(SignatureCanvas);
    fireEvent(canvas, 'end');

    const result = ref.current?.readPngBase64();
    fireEvent(canvas, 'onOK', 'data:image/png;base64,AAAA');

    expect(await result).toBe('AAAA');
  });
});

describe('MapView', () => {
  const props: MapViewProps = {
    accessibilityLabel: 'Map',
    initialRegion: {lat: 19, lng: -99, latDelta: 1, lngDelta: 1},
    unavailableContent: <Text>No map</Text>,
  };

  test('without a Maps key, no native map is mounted', () => {
    renderWithProviders(<services.MapView {...props} />, false);

    expect(screen.UNSAFE_queryByType(GoogleMap)).toBeNull();
    expect(screen.getByText('No map')).toBeOnTheScreen();
  });

  describe('tile loading', () => {
    const notice = 'No tiles';
    const exceedTimeout = () => act(() => jest.advanceTimersByTime(10_000));
    const emitMapLoaded = () => act(() => screen.UNSAFE_getByType(GoogleMap).props.onMapLoaded());

    beforeEach(() => {
      jest.useFakeTimers();
      renderWithProviders(
        <services.MapView {...props} loadTimeoutContent={<Text>{notice}</Text>} />,
      );
    });

    afterEach(() => jest.useRealTimers());

    test('a notice appears when no tiles load before the timeout', () => {
      expect(screen.queryByText(notice)).toBeNull();

      exceedTimeout();

      expect(screen.getByText(notice)).toBeOnTheScreen();
    });

    test('tiles that load late remove the notice', async () => {
      exceedTimeout();

      await emitMapLoaded();

      expect(screen.queryByText(notice)).toBeNull();
    });

    test('tiles that load in time prevent the notice', async () => {
      await emitMapLoaded();

      exceedTimeout();

      expect(screen.queryByText(notice)).toBeNull();
    });

    test('on iOS, a load event without a connection does not prevent the notice', async () => {
      const offline = {isConnected: false, isUnmeteredWifi: false};
      jest.spyOn(services.network, 'getStatus').mockResolvedValueOnce(offline);
      await emitMapLoaded();

      exceedTimeout();

      expect(screen.getByText(notice)).toBeOnTheScreen();
    });
  });

  test('a move requested before the map is ready runs when it is', () => {
    const ref = createRef<MapViewHandle>();
    renderWithProviders(<services.MapView {...props} ref={ref} />);

    ref.current?.moveToRegion({lat: 20, lng: -100, latDelta: 2, lngDelta: 3});
    expect(nativeView.animateToRegion).not.toHaveBeenCalled();
    fireEvent(screen.UNSAFE_getByType(GoogleMap), 'mapReady');

    expect(nativeView.animateToRegion).toHaveBeenCalledWith(
      {latitude: 20, longitude: -100, latitudeDelta: 2, longitudeDelta: 3},
      expect.any(Number),
    );
  });

  test('with reduced motion, a move is not animated', () => {
    jest.mocked(useReducedMotion).mockReturnValueOnce(true);
    const ref = createRef<MapViewHandle>();
    renderWithProviders(<services.MapView {...props} ref={ref} />);
    fireEvent(screen.UNSAFE_getByType(GoogleMap), 'mapReady');

    ref.current?.moveToRegion(props.initialRegion);

    expect(nativeView.animateToRegion).toHaveBeenLastCalledWith(expect.anything(), 0);
  });
});
