import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListGroup, ListRow, Stack} from '../../../components/ui';
import {createStylesHook} from '../../../theme';
import {useSetupSteps, type SetupActions, type SetupStep} from '../useSetupSteps';

/** Leads the administrator of a project without records to a first PDF. */
export function SetupSteps(props: SetupActions): ReactElement {
  return (
    <ListGroup>
      {useSetupSteps(props).map(step => (
        <StepRow key={step.name} step={step} />
      ))}
    </ListGroup>
  );
}

/** Continues `SetupSteps` above the first records, until the project has a deliverable. */
export function NextSetupStep(props: SetupActions): ReactElement | null {
  const styles = useStyles();
  const {t} = useTranslation();
  const steps = useSetupSteps(props);
  const nextStep = steps[steps.map(step => step.isDone).lastIndexOf(true) + 1];
  return nextStep ? (
    <Stack style={styles.nextStep}>
      <ListGroup title={t('projects.setup.next')}>
        <StepRow step={nextStep} />
      </ListGroup>
    </Stack>
  ) : null;
}

function StepRow({step: {name, icon, isDone, onPress}}: {step: SetupStep}): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      title={t(`projects.setup.${name}.title`)}
      subtitle={t(`projects.setup.${name}.message`)}
      icon={isDone ? Check : icon}
      tone={isDone ? 'success' : 'info'}
      trailing={isDone ? <Badge tone="success" label={t('projects.setup.done')} /> : undefined}
      onPress={onPress}
    />
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  nextStep: {marginBottom: spacing.lg},
}));
