import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Milestone from 'lucide-react-native/icons/milestone';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {Card, ListGroup, ListRow, SectionHeader} from '../../../components/ui';
import {createStylesHook, useTheme} from '../../../theme';
import {KilometerSign} from './MapSigns';

const STEPS = [
  {key: 'file', icon: Route},
  {key: 'posts', icon: Milestone},
  {key: 'automatic', icon: LocateFixed},
] as const;

const ILLUSTRATION_HEIGHT = 140;
/** Passes through (300, 84), the center of the view box's width. */
const ROAD_PATH = 'M0 60C60 60 110 122 180 118S260 96 300 84S380 40 440 44S540 110 600 110';

/** What an alignment is for, shown while the project has none. */
export function AlignmentIntroduction(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Card>
        <RoadIllustration />
        <SectionHeader
          title={t('alignment.introduction.title')}
          caption={t('alignment.introduction.message')}
        />
      </Card>
      <ListGroup>
        {STEPS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`alignment.introduction.${key}.title`)}
            subtitle={t(`alignment.introduction.${key}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function RoadIllustration(): ReactElement {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width="100%"
        height={ILLUSTRATION_HEIGHT}
        viewBox={`0 0 600 ${ILLUSTRATION_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={ROAD_PATH} fill="none" stroke={colors.asphalt} strokeWidth={22} />
        <Path
          d={ROAD_PATH}
          fill="none"
          stroke={colors.brandHighlight}
          strokeWidth={2}
          strokeDasharray="10 9"
        />
        <Circle cx={300} cy={84} r={26} fill={tones.info.solid} opacity={0.25} />
        <Circle
          cx={300}
          cy={84}
          r={8}
          fill={tones.info.solid}
          stroke={colors.paper}
          strokeWidth={3}
        />
      </Svg>
      <View style={styles.sign}>
        <KilometerSign km={12.345} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii}) => ({
  illustration: {overflow: 'hidden', borderRadius: radii.input, backgroundColor: colors.accentTint},
  sign: {position: 'absolute', left: 0, right: 0, bottom: ILLUSTRATION_HEIGHT - 75},
}));
