import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Icon, Row, Stack} from '../../../components/ui';
import {DELIVERABLE_FORMATS} from '../../../domain/deliverables';
import {createStylesHook} from '../../../theme';
import type {DeliverableFormat} from '../../../types/api';
import {FORMAT_ICONS} from '../formatIcons';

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
            <Icon icon={FORMAT_ICONS[format]} size={28} color={isSelected ? 'accent' : 'text'} />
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
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 2,
  },
}));
