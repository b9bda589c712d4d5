import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PdfThumbnail} from '../../../components/editors/PdfThumbnail';
import {SyncStateLabel} from '../../../components/SyncStateLabel';
import {AppText, Badge, Card, Icon, Row, Stack} from '../../../components/ui';
import {getStoredDraft} from '../../../domain/templates/templateDraft';
import {selectTemplateVersion, useAppSelector} from '../../../redux';
import type {Template} from '../../../types/api';

interface TemplateCardProps {
  template: Template;
  isPending: boolean;
  onPress: () => void;
}

export function TemplateCard({template, isPending, onPress}: TemplateCardProps): ReactElement {
  const {t} = useTranslation();
  const {name, archived, pdfLayout, photosPerPage, currentVersionId = ''} = template;
  const version = useAppSelector(state => selectTemplateVersion(state, currentVersionId));
  const draft = getStoredDraft(template, version);
  const fieldCount = (draft ?? version)?.fields.length ?? 0;
  return (
    <Card onPress={onPress}>
      <Row gap="lg">
        <PdfThumbnail layout={pdfLayout} photosPerPage={photosPerPage} width={52} />
        <Stack fill gap="sm">
          <Stack gap="xxs">
            <AppText variant="cardTitle" numberOfLines={2}>
              {name}
            </AppText>
            <AppText color="textSecondary">
              {t('templates.fieldCount', {count: fieldCount})}
              {' · '}
              {t(`templates.pdf.layouts.${pdfLayout}.name`)}
            </AppText>
          </Stack>
          <Row wrap>
            {version && (
              <Badge
                tone={archived ? 'neutral' : 'success'}
                icon={archived ? undefined : Check}
                label={t('templates.version', {version: version.version})}
              />
            )}
            {archived && <Badge icon={Archive} label={t('templates.status.archived')} />}
            {!archived && (draft || !version) && (
              <Badge
                tone="warning"
                icon={Pencil}
                label={t(version ? 'templates.status.hasDraft' : 'templates.status.unpublished')}
              />
            )}
            {isPending && <SyncStateLabel syncState="pending" />}
          </Row>
        </Stack>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Card>
  );
}
