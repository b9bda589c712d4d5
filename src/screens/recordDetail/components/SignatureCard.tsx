import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PhotoImage} from '../../../components/photos/PhotoImage';
import {Card, SectionHeader} from '../../../components/ui';
import {createStylesHook} from '../../../theme';
import type {Field} from '../../../types/api';
import type {ProjectRecord} from '../../../types/entities';

interface SignatureCardProps {
  record: ProjectRecord;
  field: Field;
}

export function SignatureCard({record, field}: SignatureCardProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const signature = record.photos.find(photo => photo.fieldKey === field.key);
  return (
    <Card>
      <SectionHeader title={field.label} caption={signature ? undefined : t('review.notSigned')} />
      {signature && (
        <View accessible role="img" aria-label={t('form.signature.image', {label: field.label})}>
          <PhotoImage
            photo={signature}
            rendition="full"
            resizeMode="contain"
            style={[styles.signature, {aspectRatio: signature.width / signature.height}]}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({colors, radii}) => ({
  signature: {
    maxHeight: 220,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
