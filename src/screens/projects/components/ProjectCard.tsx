import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KilometerBadge} from '../../../components/KilometerBadge';
import {AppText, Badge, Card, Divider, Icon, IconTile, Row, Stack} from '../../../components/ui';
import {selectSyncSummary, useAppSelector} from '../../../redux';
import {createStylesHook} from '../../../theme';
import type {UserProject} from '../../../types/entities';

interface ProjectCardProps {
  project: UserProject;
  onPress: () => void;
}

export function ProjectCard({project, onPress}: ProjectCardProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const pendingCount = useAppSelector(
    state => selectSyncSummary(state, project.id).pendingItemCount,
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <IconTile icon={Route} size={48} tone={project.isRemoved ? 'neutral' : 'info'} />
        <Stack fill gap="xxs">
          {/* Contract names often differ only in their last words. */}
          <AppText variant="cardTitle" numberOfLines={5}>
            {project.name}
          </AppText>
          <AppText color="textSecondary" numberOfLines={3}>
            {[project.contractNumber, project.roadName].filter(Boolean).join(' · ')}
          </AppText>
        </Stack>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
      <Divider />
      <Row wrap justify="space-between">
        <Row wrap style={styles.badges}>
          {project.isRemoved ? (
            <Badge tone="danger" label={t('projects.removed')} />
          ) : (
            <Badge tone="info" label={t(`common.role.${project.role}`)} />
          )}
          {pendingCount > 0 && (
            <Badge
              tone="warning"
              icon={CloudUpload}
              label={t('projects.unsynced', {count: pendingCount})}
            />
          )}
        </Row>
        {project.kmStart !== undefined && (
          <KilometerBadge km={project.kmStart} kmEnd={project.kmEnd} />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  card: {gap: spacing.md},
  badges: {flexShrink: 1},
}));
