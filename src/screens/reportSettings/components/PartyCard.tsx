import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {
  Button,
  Card,
  Field,
  Icon,
  IconButton,
  Row,
  SectionHeader,
  TextField,
} from '../../../components/ui';
import {useTextField} from '../../../components/useValidatedForm';
import type {ReportTexts} from '../../../domain/reportSettingsForm';
import {selectIsOnline, useAppSelector, useImageUri, type LogoParty} from '../../../redux';
import {createStylesHook} from '../../../theme';
import type {Project} from '../../../types/api';
import {useLogo} from '../useLogo';

interface PartyCardProps {
  project: Project;
  party: LogoParty;
  control: Control<ReportTexts>;
}

/** The name and logo of the contractor or the client. */
export function PartyCard({project, party, control}: PartyCardProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const nameField = useTextField(control, `${party}Name`);
  const {isSaving, failure, chooseLogo, removeLogo} = useLogo(project.id, party);
  const remoteKey = project[`${party}LogoKey`];
  const {uri} = useImageUri({remoteKey}, 'full');
  const hasLogo = remoteKey !== undefined;
  const chooseAction = hasLogo ? 'replace' : 'add';

  return (
    <Card>
      <SectionHeader title={t(`reportSettings.${party}.title`)} />
      <TextField {...nameField} label={t(`reportSettings.${party}.name`)} autoCapitalize="words" />
      <Field
        label={t('reportSettings.logo.label')}
        hint={t(isOnline ? 'reportSettings.logo.hint' : 'reportSettings.logo.offline')}
        error={failure}
      >
        <Row wrap>
          {hasLogo && (
            <View
              accessible
              role="img"
              aria-label={t(`reportSettings.${party}.logo`)}
              style={styles.frame}
            >
              {uri ? (
                <Image source={{uri}} resizeMode="contain" style={styles.logo} />
              ) : (
                <Icon icon={ImageIcon} color="ink" />
              )}
            </View>
          )}
          <Button
            variant="tinted"
            icon={hasLogo ? undefined : ImagePlus}
            label={t(`reportSettings.logo.${chooseAction}`)}
            aria-label={t(`reportSettings.${party}.${chooseAction}Logo`)}
            loading={isSaving}
            disabled={!isOnline}
            onPress={chooseLogo}
            style={styles.chooseButton}
          />
          {hasLogo && (
            <IconButton
              variant="plain"
              icon={Trash}
              label={t(`reportSettings.${party}.removeLogo`)}
              disabled={!isOnline || isSaving}
              onPress={removeLogo}
            />
          )}
        </Row>
      </Field>
    </Card>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing, tones}) => ({
  frame: {
    width: 104,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.paper,
  },
  logo: {width: '100%', height: '100%'},
  chooseButton: {flexGrow: 1},
}));
