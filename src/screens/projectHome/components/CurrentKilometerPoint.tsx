import {useNavigation} from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useEffect, useEffectEvent, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ActivityIndicator} from 'react-native';
import {useCaptureAccess, usePermissionCheck} from '../../../components/form/useCaptureAccess';
import {useLocator} from '../../../components/form/useLocator';
import {AppText, Icon, Stack, Touchable} from '../../../components/ui';
import {useNow} from '../../../components/useNow';
import {applyPosition, MAX_ACCURACY_METERS} from '../../../domain/automaticKilometerPoint';
import {formatKilometerPoint} from '../../../domain/kilometerPoint';
import {decodeVertices, MAX_OFFSET_METERS} from '../../../domain/linearReference';
import {useFormatters} from '../../../i18n';
import {usePlatform, type PositionFix} from '../../../platform';
import {selectAlignment, useAppSelector} from '../../../redux';
import {createStylesHook, useTheme} from '../../../theme';
import type {Alignment} from '../../../types/api';

interface LocateResult {
  /** Null when the request failed. */
  fix: PositionFix | null;
  /** From the device's clock, which can differ from the GPS time of `fix`. */
  receivedAt: number;
}

/** A moving user is far from a fix of this age. */
const MAX_FIX_AGE_MS = 2 * 60_000;

/** "You are at km 12+345", on request. Renders nothing for a project without an alignment. */
export function CurrentKilometerPoint({projectId}: {projectId: string}): ReactElement | null {
  const alignment = useAppSelector(state => selectAlignment(state, projectId));
  return alignment ? <LocateButton alignment={alignment} /> : null;
}

function LocateButton({alignment}: {alignment: Alignment}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {clock, permissions} = usePlatform();
  const navigation = useNavigation();
  const now = useNow();
  usePermissionCheck();
  const {isDenied} = useCaptureAccess();
  const {isLocating, failure, requestFix} = useLocator();
  const [result, setResult] = useState<LocateResult>();
  const fix = result?.fix;
  const location = useMemo(
    () => fix && applyPosition({}, fix, decodeVertices(alignment.vertices)),
    [alignment, fix],
  );

  async function locateUser(): Promise<void> {
    const status = isDenied.location ? await permissions.request('location') : 'granted';
    if (status === 'blocked' || status === 'unavailable') {
      await permissions.openSettings();
    }
    if (status !== 'granted') {
      return;
    }
    setResult({fix: await requestFix(), receivedAt: clock.now()});
  }

  function describeState(): {title: string; detail?: string} {
    if (isLocating) {
      return {title: t('form.location.locating')};
    }
    const problem = isDenied.location ? 'denied' : (failure ?? location?.skipReason);
    if (problem) {
      const meters = problem === 'too_far' ? MAX_OFFSET_METERS : MAX_ACCURACY_METERS;
      return {
        title: t(`alignment.current.${problem}.title`),
        detail: t(`alignment.current.${problem}.detail`, {meters}),
      };
    }
    if (!result?.fix || location?.km === undefined) {
      return {title: t('alignment.current.prompt')};
    }
    const km = formatKilometerPoint(location.km);
    const isRecent = now - result.receivedAt < MAX_FIX_AGE_MS;
    return {
      title: t(isRecent ? 'alignment.current.recent' : 'alignment.current.past', {km}),
      detail: t('alignment.current.detail', {
        time: formatTime(result.receivedAt),
        meters: Math.ceil(result.fix.accuracyMeters),
      }),
    };
  }

  const {title, detail} = describeState();

  // Once per request: the text also changes while locating and as the fix ages.
  const announceState = useEffectEvent(() => {
    if (navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility([title, detail].filter(Boolean).join('. '));
    }
  });
  useEffect(() => {
    if (result) {
      announceState();
    }
  }, [result]);

  return (
    <Touchable
      aria-busy={isLocating}
      onPress={isLocating ? undefined : locateUser}
      style={styles.button}
    >
      <Icon icon={LocateFixed} color="onSummary" strokeWidth={2} />
      <Stack fill>
        <AppText variant="cardTitle" color="onSummary">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="captionStrong" color="onSummary">
            {detail}
          </AppText>
        )}
      </Stack>
      {isLocating && <ActivityIndicator aria-hidden color={colors.onSummary} />}
      {!isLocating && fix && <Icon icon={RefreshCw} size={18} color="onSummary" />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors, radii, sizes, spacing}) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.summaryTileBorder,
    backgroundColor: colors.summaryTile,
  },
}));
