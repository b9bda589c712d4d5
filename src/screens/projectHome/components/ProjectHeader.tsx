import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SyncBanner} from '../../../components/sync/SyncBanner';
import {createStylesHook} from '../../../theme';
import {SummaryCard, type SummaryCardProps} from './SummaryCard';

export function ProjectHeader({
  hasSummary,
  ...summaryProps
}: SummaryCardProps & {hasSummary: boolean}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const projectId = summaryProps.project.id;
  return (
    <View style={styles.header}>
      {hasSummary && <SummaryCard {...summaryProps} />}
      <SyncBanner
        projectId={projectId}
        onPress={() => navigation.navigate('SyncQueue', {projectId})}
        style={hasSummary && styles.tuckedBanner}
      />
    </View>
  );
}

const useStyles = createStylesHook(({radii, spacing}) => ({
  header: {marginBottom: spacing.lg},
  tuckedBanner: {
    marginHorizontal: spacing.md,
    marginTop: -radii.card,
    padding: 0,
    paddingTop: radii.card,
  },
}));
