import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeItemCount, describeItemSample} from '../../../components/editors/describeCatalog';
import {SyncStateLabel} from '../../../components/SyncStateLabel';
import {AppText, Badge, Card, Icon, IconTile, Row, Stack} from '../../../components/ui';
import type {CatalogWithItems} from '../../../types/entities';
import {useCatalogUsage} from '../useCatalogUsage';

interface CatalogCardProps {
  catalog: CatalogWithItems;
  isPending: boolean;
  onPress: () => void;
}

export function CatalogCard({catalog, isPending, onPress}: CatalogCardProps): ReactElement {
  const {t} = useTranslation();
  const count = useCatalogUsage(catalog).length;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={ListChecks} />
        <Stack fill gap="sm">
          <Stack gap="xxs">
            <AppText variant="cardTitle" numberOfLines={2}>
              {catalog.name}
            </AppText>
            <AppText color="textSecondary" numberOfLines={1}>
              {describeItemSample(t, catalog)}
            </AppText>
          </Stack>
          <Row wrap>
            <Badge label={describeItemCount(t, catalog)} />
            {count > 0 && <Badge tone="info" label={t('catalogs.templateCount', {count})} />}
            {isPending && <SyncStateLabel syncState="pending" />}
          </Row>
        </Stack>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Card>
  );
}
