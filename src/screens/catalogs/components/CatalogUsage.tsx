import {useNavigation} from '@react-navigation/native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Chip, ChipRow, Stack} from '../../../components/ui';
import {createStylesHook} from '../../../theme';
import type {Catalog} from '../../../types/api';
import {useCatalogUsage} from '../useCatalogUsage';

export function CatalogUsage({catalog}: {catalog: Catalog}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const templates = useCatalogUsage(catalog);
  if (templates.length === 0) {
    return (
      <AppText color="textSecondary" style={[styles.container, styles.title]}>
        {t('catalogs.unused')}
      </AppText>
    );
  }
  return (
    <Stack style={styles.container}>
      <AppText variant="overline" color="textSecondary" style={styles.title}>
        {t('catalogs.usedBy')}
      </AppText>
      <ChipRow>
        {templates.map(({id, projectId, name}) => (
          <Chip
            key={id}
            icon={LayoutTemplate}
            label={name}
            onPress={() => navigation.navigate('TemplateEditor', {projectId, templateId: id})}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  container: {paddingTop: spacing.xs, paddingBottom: spacing.md},
  title: {paddingHorizontal: spacing.xs},
}));
