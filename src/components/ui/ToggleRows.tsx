import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStylesHook} from '../../theme';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'disabled'
> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

const THUMB_TRAVEL = 20;

export function SwitchRow({checked, onChange, ...rowProps}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(checked ? THUMB_TRAVEL : 0, {duration: 150})}],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.track, checked && styles.checked]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

export function CheckboxRow({checked, onChange, ...rowProps}: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={<CheckMark checked={checked} />}
    />
  );
}

export function RadioRow({checked, onChange, ...rowProps}: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={checked}
      onPress={() => onChange(true)}
      trailing={<CheckMark checked={checked} round />}
    />
  );
}

/** The indicator of a checkbox or radio button. The control around it carries the state. */
export function CheckMark({checked, round}: {checked: boolean; round?: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, round && styles.round, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={15} color="onPrimary" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii}) => ({
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  thumb: {width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onPrimary},
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  round: {borderRadius: radii.pill},
  checked: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
