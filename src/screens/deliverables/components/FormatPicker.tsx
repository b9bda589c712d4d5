import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Icon, Row, Stack} from '../../../components/ui';
import {DELIVERABLE_FORMATS} from '../../../domain/deliverables';
import {createStylesHook} from '../../../theme';
import type {DeliverableFormat} from '../../../types/api';
import {FORMAT_APPEARANCE} from '../formatAppearance';

interface FormatPickerProps {
  value: DeliverableFormat;
  onSelect: (format: DeliverableFormat) => void;
}

export function FormatPicker({value, onSelect}: FormatPickerProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={t('deliverables.format.label')} align="stretch">
      {DELIVERABLE_FORMATS.map(format => {
        const isSelected = format === value;
        const name = t(`deliverables.format.${format}.name`);
        const content = t(`deliverables.format.${format}.content`);
        return (
          <Card
            key={format}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${content}`}
            selected={isSelected}
            onPress={() => onSelect(format)}
            style={styles.tile}
          >
            <Icon {...FORMAT_APPEARANCE[format]} size={28} />
            <Stack align="center">
              <AppText variant="cardTitle" color={isSelected ? 'accent' : 'heading'}>
                {name}
              </AppText>
              <AppText variant="caption" color="textSecondary" align="center">
                {content}
              </AppText>
            </Stack>
          </Card>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({radii, spacing}) => ({
  tile: {
    flexGrow: 1,
    // Just under a third, so that the tiles are equal until their text needs more.
    minWidth: '31.4%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 2,
  },
}));
