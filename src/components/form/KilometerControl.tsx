import type {TFunction} from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_ACCURACY_METERS} from '../../domain/automaticKilometerPoint';
import type {KilometerInputName} from '../../domain/form/formErrors';
import {
  commitKilometerText,
  getKilometerText,
  restoreAutomaticKilometerPoint,
  setKilometerText,
} from '../../domain/form/textInputs';
import {formatKilometerPoint} from '../../domain/kilometerPoint';
import {MAX_OFFSET_METERS} from '../../domain/linearReference';
import {isOutsideProjectRange} from '../../domain/recordValidation';
import {selectProject, useAppSelector} from '../../redux';
import {createStylesHook} from '../../theme';
import type {LinearReference, Project} from '../../types/api';
import {Badge, Button, IconButton, NumberField, Row, Stack} from '../ui';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {InputAnchor} from './InputAnchor';
import {useInputError} from './useInputError';

const SKIP_LIMITS = {too_far: MAX_OFFSET_METERS, inaccurate: MAX_ACCURACY_METERS};

function describeOffset(t: TFunction, {side, offsetMeters}: LinearReference): string {
  return t(`form.km.offset.${side ?? 'unknown'}`, {meters: Math.round(offsetMeters)});
}

function describeRange({kmStart = 0, kmEnd}: Project): string {
  const end = kmEnd === undefined ? '…' : formatKilometerPoint(kmEnd);
  return `${formatKilometerPoint(kmStart)} – ${end}`;
}

export function KilometerControl(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {store} = useFormEnvironment();
  const reference = useFormSelector(state => state.form.linearReference);
  const hasAlignment = useFormSelector(state => state.vertices.length > 0);
  const skipReason = useFormSelector(state =>
    state.form.km === undefined ? state.kmSkipReason : undefined,
  );
  const [hadEnd] = useState(() => getKilometerText(store.getState(), 'kmEnd') !== '');
  const [isEndAdded, setIsEndAdded] = useState(false);
  const isEndShown = hadEnd || isEndAdded;
  const canRestore = hasAlignment && reference?.isKmAutomatic === false;

  return (
    <Stack gap="md">
      <KilometerInput
        name="km"
        hint={reference && describeOffset(t, reference)}
        warning={skipReason && t(`form.km.${skipReason}`, {meters: SKIP_LIMITS[skipReason]})}
        badge={
          reference?.isKmAutomatic && (
            <Badge tone="success" icon={Route} label={t('form.km.automatic')} />
          )
        }
      />
      {isEndShown && <KilometerInput name="kmEnd" autoFocus={isEndAdded} />}
      {(!isEndShown || canRestore) && (
        <Row wrap style={styles.actions}>
          {!isEndShown && (
            <Button
              variant="text"
              icon={Plus}
              label={t('form.km.addEnd')}
              onPress={() => setIsEndAdded(true)}
            />
          )}
          {canRestore && (
            <Button
              variant="text"
              icon={Undo2}
              label={t('form.km.restoreAutomatic')}
              onPress={() => store.update(restoreAutomaticKilometerPoint)}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}

interface KilometerInputProps {
  name: KilometerInputName;
  hint?: string;
  warning?: string;
  badge?: ReactNode;
  autoFocus?: boolean;
}

function KilometerInput({
  name,
  hint,
  warning,
  badge,
  autoFocus,
}: KilometerInputProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {store, projectId} = useFormEnvironment();
  const project = useAppSelector(state => selectProject(state, projectId));
  const text = useFormSelector(state => getKilometerText(state, name));
  const km = useFormSelector(state => state.form[name]);
  const error = useInputError(name, 'km');
  const [isFocused, setIsFocused] = useState(false);

  const changeText = (value: string) => store.update(state => setKilometerText(state, name, value));
  const isWholeNumber = /^\d+$/.test(text);
  // The first digits of a km are nearly always outside the range, so the warning waits for the meters.
  const rangeWarning =
    project && !(isFocused && isWholeNumber) && isOutsideProjectRange(project, km)
      ? t('form.km.outsideRange', {range: describeRange(project)})
      : undefined;
  // The decimal keypad has no plus key.
  const plusButton = isWholeNumber && (
    <IconButton
      variant="plain"
      icon={Plus}
      label={t('form.km.insertPlus')}
      onPress={() => changeText(`${text}+`)}
    />
  );

  return (
    <InputAnchor name={name}>
      <NumberField
        label={t(`form.km.${name}`)}
        prefix="km"
        placeholder={t('form.km.placeholder', {km: '12+345'})}
        autoFocus={autoFocus}
        returnKeyType="done"
        hint={hint}
        warning={rangeWarning ?? warning}
        error={error}
        trailing={badge ? <Row style={styles.badge}>{badge}</Row> : plusButton}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          store.update(state => commitKilometerText(state, name));
        }}
      />
    </InputAnchor>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  actions: {marginHorizontal: -spacing.sm, marginTop: -spacing.sm, marginBottom: -spacing.md},
  badge: {marginRight: spacing.md},
}));
