import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getMemberName} from '../../domain/memberships';
import {selectMembers, useAppSelector} from '../../redux';
import {createStylesHook} from '../../theme';
import {CatalogFilterChips} from './CatalogFilterChips';
import {DateFilterChip} from './DateFilterChip';
import {
  MultiOptionChip,
  StatusFilterChip,
  TemplateFilterChip,
  type FilterChipProps,
} from './FilterChips';
import {KilometerFilterChip} from './KilometerFilterChip';

/** Every filter of a query or deliverable. The chips wrap, so that no active filter is out of view. */
export function QueryFilterChips(chipProps: FilterChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      <TemplateFilterChip {...chipProps} />
      <StatusFilterChip {...chipProps} />
      <DateFilterChip {...chipProps} hasBasisChoice />
      <KilometerFilterChip {...chipProps} />
      <AuthorFilterChip {...chipProps} />
      <CatalogFilterChips {...chipProps} />
    </View>
  );
}

/** Offers every role and former members, since any of them may have filed records. */
function AuthorFilterChip({projectId, filters, onChange}: FilterChipProps): ReactElement {
  const {t} = useTranslation();
  const members = useAppSelector(state => selectMembers(state, projectId));
  const options = members.flatMap(member => {
    const description = t(
      member.status === 'removed' ? 'filters.removedMember' : `common.role.${member.role}`,
    );
    return member.userId ? [{value: member.userId, label: getMemberName(member), description}] : [];
  });
  // A saved query can name a deleted account, whose filter must stay visible.
  const deletedOptions = (filters.authorIds ?? [])
    .filter(id => !options.some(({value}) => value === id))
    .map(value => ({value, label: t('filters.removedMember')}));
  return (
    <MultiOptionChip
      label={t('filters.agent')}
      options={[...options.sort((a, b) => a.label.localeCompare(b.label)), ...deletedOptions]}
      values={filters.authorIds}
      onChange={authorIds => onChange({...filters, authorIds})}
    />
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
}));
