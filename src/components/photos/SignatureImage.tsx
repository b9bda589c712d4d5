import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook} from '../../theme';
import type {FormPhoto} from '../../types/entities';
import {PhotoImage} from './PhotoImage';

interface SignatureImageProps {
  signature: FormPhoto;
  /** The label of the signature's field. */
  label: string;
}

export function SignatureImage({signature, label}: SignatureImageProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t('form.signature.image', {label})}>
      <PhotoImage
        photo={signature}
        rendition="full"
        resizeMode="contain"
        imageStyle={styles.paper}
        style={styles.frame}
      />
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii}) => ({
  frame: {height: 148, borderRadius: radii.input, borderWidth: 1, borderColor: colors.divider},
  paper: {backgroundColor: colors.paper},
}));
