import type {ReactElement, ReactNode} from 'react';
import {getInputName} from '../../domain/form/formErrors';
import {createStylesHook} from '../../theme';
import type {Field} from '../../types/api';
import {AppText, Card, FieldMessage, Row} from '../ui';
import {InputAnchor} from './InputAnchor';

interface FieldCardProps {
  field: Field;
  /** A count, badge or button beside the title. */
  accessory?: ReactNode;
  error?: string;
  children: ReactNode;
}

/** The card of a field that is too large to share one. The field's label is its title. */
export function FieldCard({field, accessory, error, children}: FieldCardProps): ReactElement {
  const styles = useStyles();
  return (
    <InputAnchor name={getInputName(field.key)}>
      <Card role="group" aria-label={field.label} style={styles.card}>
        <Row>
          <AppText role="heading" variant="sectionTitle" style={styles.title}>
            {field.label}
            {field.required && (
              <AppText variant="sectionTitle" tone="danger">
                {' *'}
              </AppText>
            )}
          </AppText>
          {accessory}
        </Row>
        {error !== undefined && <FieldMessage message={error} />}
        {children}
      </Card>
    </InputAnchor>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  card: {gap: spacing.md},
  title: {flex: 1},
}));
