import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectIsServerReachable, useAppSelector} from '../redux';
import {createStylesHook} from '../theme';
import {AppText, Row} from './ui';

/** A dot and "Online" or "Offline", optionally followed by `detail`. */
export function ConnectionStatus({detail}: {detail?: string}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const isReachable = useAppSelector(selectIsServerReachable);
  const status = t(isReachable ? 'projects.online' : 'projects.offline');
  return (
    <Row>
      <View style={[styles.dot, isReachable && styles.onlineDot]} />
      <AppText variant="bodyStrong" color="textSecondary" numberOfLines={2} style={styles.text}>
        {detail ? `${status} · ${detail}` : status}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({radii, tones}) => ({
  dot: {width: 8, height: 8, borderRadius: radii.pill, backgroundColor: tones.neutral.solid},
  onlineDot: {backgroundColor: tones.success.solid},
  text: {flexShrink: 1},
}));
