import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Divider, SectionHeader, Stack, SwitchRow, TextField} from '../../../components/ui';
import {useTextField, type ValidatedForm} from '../../../components/useValidatedForm';
import {
  SIGN_OFF_ROLES,
  type ReportOptions,
  type ReportTexts,
  type SignOffRole,
} from '../../../domain/reportSettingsForm';
import {createStylesHook} from '../../../theme';

interface SignOffCardProps {
  form: ValidatedForm<ReportTexts>;
  hasSignOff: ReportOptions['hasSignOff'];
  onChange: (hasSignOff: ReportOptions['hasSignOff']) => void;
}

export function SignOffCard({form, hasSignOff, onChange}: SignOffCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <SectionHeader
        title={t('reportSettings.signOff.title')}
        caption={t('reportSettings.signOff.caption')}
      />
      <View>
        {SIGN_OFF_ROLES.map(role => (
          <Fragment key={role}>
            <Divider />
            <SwitchRow
              title={t(`reportSettings.signOff.roles.${role}`)}
              checked={hasSignOff[role]}
              onChange={isChecked => onChange({...hasSignOff, [role]: isChecked})}
            />
            {hasSignOff[role] && <SignOffInputs form={form} role={role} />}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

interface SignOffInputsProps {
  form: ValidatedForm<ReportTexts>;
  role: SignOffRole;
}

function SignOffInputs({form, role}: SignOffInputsProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const nameField = useTextField(form.control, `${role}Name`);
  const titleField = useTextField(form.control, `${role}Title`);
  const getLabelProps = (label: string) => ({
    label,
    'aria-label': `${t(`reportSettings.signOff.roles.${role}`)}: ${label}`,
  });
  return (
    <Stack gap="md" style={styles.inputs}>
      <TextField
        {...nameField}
        {...getLabelProps(t('reportSettings.signOff.name'))}
        {...form.getNextKeyProps(`${role}Title`)}
        autoCapitalize="words"
      />
      <TextField {...titleField} {...getLabelProps(t('reportSettings.signOff.jobTitle'))} />
    </Stack>
  );
}

const useStyles = createStylesHook(({spacing}) => ({inputs: {paddingBottom: spacing.lg}}));
