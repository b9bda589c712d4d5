import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Row, Touchable} from '../../../components/ui';
import {formatQuantity} from '../../../domain/decimal';
import {createStylesHook, useTheme} from '../../../theme';

const GROUPS = [
  {name: 'added', tone: 'success'},
  {name: 'updated', tone: 'info'},
  {name: 'unchanged', tone: 'neutral'},
  {name: 'rejected', tone: 'danger'},
] as const;

export type ImportGroup = (typeof GROUPS)[number]['name'];

interface ImportGroupTabsProps {
  rowsByGroup: Record<ImportGroup, readonly unknown[]>;
  value: ImportGroup;
  onSelect: (group: ImportGroup) => void;
}

/** The counts of the import, which also select the rows that are listed. */
export function ImportGroupTabs({
  rowsByGroup,
  value,
  onSelect,
}: ImportGroupTabsProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {tones} = useTheme();
  return (
    <Row role="tablist" aria-label={t('catalogs.import.groups.label')} wrap align="stretch">
      {GROUPS.map(({name, tone}) => {
        const rowCount = rowsByGroup[name].length;
        const label = t(`catalogs.import.groups.${name}`);
        const {foreground: borderColor, background: backgroundColor} = tones[tone];
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === value}
            aria-label={`${label}: ${formatQuantity(rowCount)}`}
            onPress={() => onSelect(name)}
            style={[styles.tab, name === value && {borderColor, backgroundColor}]}
          >
            <AppText variant="barTitle" tone={rowCount > 0 ? tone : 'neutral'}>
              {formatQuantity(rowCount)}
            </AppText>
            <AppText variant="captionStrong">{label}</AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  tab: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
}));
