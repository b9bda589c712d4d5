import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Banner, Card, Row, Stack} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import type {DeletionImpact} from '../../../types/api';

interface DeletionImpactCardProps {
  impact: DeletionImpact;
  onOpenMembers: () => void;
}

export function DeletionImpactCard({impact, onOpenMembers}: DeletionImpactCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const counts = [
    ['records', impact.recordCount],
    ['photos', impact.photoCount],
    ['deliverables', impact.deliverableCount],
  ] as const;
  return (
    <Card>
      <AppText variant="cardTitle">{impact.projectName}</AppText>
      <Row wrap gap="xxl">
        {counts.map(([key, count]) => (
          <Stack key={key} accessible>
            <AppText variant="pageTitle">{formatNumber(count)}</AppText>
            <AppText color="textSecondary">{t(`settings.deletion.${key}`)}</AppText>
          </Stack>
        ))}
      </Row>
      {impact.isSoleAdministrator && (
        <Banner
          tone="warning"
          message={t('settings.deletion.soleAdministrator')}
          action={{label: t('settings.deletion.goToMembers'), onPress: onOpenMembers}}
        />
      )}
    </Card>
  );
}
