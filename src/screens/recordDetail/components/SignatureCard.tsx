import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SignatureImage} from '../../../components/photos/SignatureImage';
import {Card, SectionHeader} from '../../../components/ui';
import type {Field} from '../../../types/api';
import type {ProjectRecord} from '../../../types/entities';

interface SignatureCardProps {
  record: ProjectRecord;
  field: Field;
}

export function SignatureCard({record, field}: SignatureCardProps): ReactElement {
  const {t} = useTranslation();
  const signature = record.photos.find(photo => photo.fieldKey === field.key);
  return (
    <Card>
      <SectionHeader title={field.label} caption={signature ? undefined : t('review.notSigned')} />
      {signature && <SignatureImage signature={signature} label={field.label} />}
    </Card>
  );
}
