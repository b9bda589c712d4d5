import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {MAX_ACCURACY_METERS} from '../../domain/automaticKilometerPoint';
import {parseCoordinatePair, type Axis} from '../../domain/coordinates';
import {getInputName} from '../../domain/form/formErrors';
import {
  commitCoordinateText,
  getCoordinateText,
  setCoordinateText,
  setPosition,
} from '../../domain/form/textInputs';
import {usePlatform} from '../../platform';
import {createStylesHook} from '../../theme';
import type {Field, Position} from '../../types/api';
import {Badge, Button, FieldMessage, IconButton, NumberField, Row, Stack, useToast} from '../ui';
import {FieldCard} from './FieldCard';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {MapPicker} from './MapPicker';
import {PermissionBanner} from './PermissionBanner';
import {useCaptureAccess} from './useCaptureAccess';
import {useCardButtonStyle} from './useCardButtonStyle';
import {useAxisError, useInputError} from './useInputError';
import {useLocator} from './useLocator';

interface CoordinatesControlProps {
  field: Field;
  /** Shown at the end of the card. */
  children?: ReactNode;
}

/** Fits "-99.123456" and the sign button at the default text size. */
const MIN_AXIS_WIDTH = 148;

export function CoordinatesControl({field, children}: CoordinatesControlProps): ReactElement {
  const styles = useStyles();
  const buttonStyle = useCardButtonStyle();
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {clipboard} = usePlatform();
  const showToast = useToast();
  const {store} = useFormEnvironment();
  const {isDenied} = useCaptureAccess();
  const locator = useLocator();
  const position = useFormSelector(state => state.form.values[field.key]?.position);
  const fieldError = useInputError(getInputName(field.key), 'coordinates');
  const axisErrors = {lat: useAxisError(field.key, 'lat'), lng: useAxisError(field.key, 'lng')};
  const cardError = axisErrors.lat || axisErrors.lng ? undefined : fieldError;
  const [isMapOpen, setIsMapOpen] = useState(false);

  function changePosition(nextPosition?: Position) {
    // A fix that arrives later must not replace what the agent chose.
    locator.cancelRequest();
    store.update(state => setPosition(state, field.key, nextPosition));
  }

  async function applyCurrentPosition() {
    const fix = await locator.requestFix();
    if (fix) {
      changePosition(fix);
    }
  }

  async function pastePosition() {
    const pair = parseCoordinatePair(await clipboard.getText());
    if (pair) {
      changePosition(pair);
    } else {
      showToast({tone: 'warning', title: t('form.location.nothingToPaste')});
    }
  }

  function clearPosition() {
    changePosition();
    showToast({
      tone: 'neutral',
      title: t('form.location.cleared'),
      action: {label: t('common.undo'), onPress: () => changePosition(position)},
    });
  }

  const accuracy = position?.accuracyMeters;
  const accessory = (
    <Row gap="xxs" style={styles.accessory}>
      {accuracy !== undefined && (
        <Badge
          icon={LocateFixed}
          tone={accuracy > MAX_ACCURACY_METERS ? 'warning' : 'success'}
          label={t('form.location.accuracy', {meters: Math.ceil(accuracy)})}
        />
      )}
      {position ? (
        <IconButton
          variant="plain"
          icon={X}
          label={t('form.location.clear')}
          onPress={clearPosition}
        />
      ) : (
        <Button
          variant="text"
          icon={ClipboardPaste}
          label={t('form.paste')}
          aria-label={t('form.location.paste')}
          onPress={pastePosition}
          style={styles.pasteButton}
        />
      )}
    </Row>
  );

  return (
    <FieldCard field={field} accessory={accessory} error={cardError}>
      <PermissionBanner permission="location" message={t('form.location.deniedMessage')} />
      <Row wrap>
        {!isDenied.location && (
          <Button
            variant={position ? 'tinted' : 'primary'}
            icon={LocateFixed}
            label={t(locator.isLocating ? 'form.location.locating' : 'form.location.useMine')}
            loading={locator.isLocating}
            onPress={() => store.trackTask(applyCurrentPosition(), locator.cancelRequest)}
            style={buttonStyle}
          />
        )}
        <Button
          variant="tinted"
          icon={MapIcon}
          label={t('form.location.pickOnMap')}
          onPress={() => setIsMapOpen(true)}
          style={buttonStyle}
        />
      </Row>
      {locator.failure !== undefined && (
        <FieldMessage tone="warning" message={t(`form.location.${locator.failure}`)} />
      )}
      <Row wrap align="flex-start">
        {(['lat', 'lng'] as const).map(axis => (
          <Stack key={axis} style={[styles.axis, {flexBasis: MIN_AXIS_WIDTH * fontScale}]}>
            <AxisInput
              fieldKey={field.key}
              axis={axis}
              error={axisErrors[axis]}
              isInvalid={(axisErrors[axis] ?? cardError) !== undefined}
              onEdit={locator.cancelRequest}
            />
          </Stack>
        ))}
      </Row>
      {children}
      {isMapOpen && (
        <MapPicker
          title={field.label}
          initialPosition={position}
          onClose={() => setIsMapOpen(false)}
          onConfirm={pickedPosition => {
            setIsMapOpen(false);
            changePosition(pickedPosition);
          }}
        />
      )}
    </FieldCard>
  );
}

interface AxisInputProps {
  fieldKey: string;
  axis: Axis;
  error?: string;
  isInvalid: boolean;
  onEdit: () => void;
}

function AxisInput({fieldKey, axis, error, isInvalid, onEdit}: AxisInputProps): ReactElement {
  const {t} = useTranslation();
  const {store} = useFormEnvironment();
  const text = useFormSelector(state => getCoordinateText(state, fieldKey, axis));
  return (
    <NumberField
      allowNegative
      label={t(`form.location.${axis}`)}
      error={error}
      invalid={isInvalid}
      returnKeyType="done"
      value={text}
      onChangeText={value => {
        onEdit();
        store.update(state => setCoordinateText(state, fieldKey, axis, value));
      }}
      onBlur={() => store.update(state => commitCoordinateText(state, fieldKey, axis))}
    />
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  accessory: {margin: -spacing.md, marginLeft: 0},
  pasteButton: {marginRight: spacing.xs},
  axis: {flexGrow: 1, flexShrink: 1},
}));
