import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Divider, ListRow, RadioRow, SectionHeader} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {computeRegion} from '../../../platform';
import {createStylesHook, useTheme} from '../../../theme';
import type {AlignmentRoute} from '../../../types/api';
import {formatDistance} from '../formatDistance';
import {ActionLabel} from './ActionLabel';
import {LineSketch} from './LineSketch';

interface RouteChoiceProps {
  routes: AlignmentRoute[];
  selectedIndex?: number;
  onSelect: (index: number) => void;
}

/** Lists the routes of a file, and collapses to the chosen one so that its preview is in view. */
export function RouteChoice({routes, selectedIndex, onSelect}: RouteChoiceProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [isChanging, setIsChanging] = useState(false);

  function getRowProps(index: number) {
    const {name, lengthMeters} = routes[index]!;
    const numberedName = t('alignment.routes.numberedName', {number: index + 1});
    const length = formatDistance(lengthMeters, formatters);
    return {
      title: name || numberedName,
      // Two carriageways often have the same name.
      subtitle: name ? `${numberedName} · ${length}` : length,
      leading: <RouteThumbnail routes={routes} highlightedIndex={index} />,
    };
  }

  if (selectedIndex !== undefined && !isChanging) {
    return (
      <Card style={styles.collapsedCard}>
        <ListRow
          {...getRowProps(selectedIndex)}
          trailing={<ActionLabel text={t('alignment.change')} />}
          onPress={() => setIsChanging(true)}
        />
      </Card>
    );
  }

  const title = t('alignment.routes.title');
  return (
    <Card>
      <SectionHeader title={title} caption={t('alignment.routes.caption')} />
      <View role="radiogroup" aria-label={title}>
        {routes.map((_, index) => (
          <Fragment key={index}>
            <Divider />
            <RadioRow
              {...getRowProps(index)}
              checked={index === selectedIndex}
              onChange={() => {
                setIsChanging(false);
                onSelect(index);
              }}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

interface RouteThumbnailProps {
  routes: AlignmentRoute[];
  highlightedIndex: number;
}

function RouteThumbnail({routes, highlightedIndex}: RouteThumbnailProps): ReactElement {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const {outline} = routes[highlightedIndex]!;
  const polylines = [
    ...routes.map((route, index) => ({
      id: String(index),
      positions: route.outline,
      color: colors.border,
      width: 1.5,
    })),
    {id: 'highlighted', positions: outline, color: tones.info.solid, width: 3.5},
  ];
  return (
    <View style={styles.thumbnail}>
      <LineSketch
        region={computeRegion(routes.flatMap(route => route.outline))}
        polylines={polylines}
      />
    </View>
  );
}

const useStyles = createStylesHook(({radii, spacing}) => ({
  collapsedCard: {paddingVertical: spacing.xs},
  thumbnail: {
    width: 64,
    height: 64,
    overflow: 'hidden',
    borderRadius: radii.input,
  },
}));
