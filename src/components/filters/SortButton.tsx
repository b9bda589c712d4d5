import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {QuerySort} from '../../types/api';
import {IconButton, OptionSheet} from '../ui';

interface SortButtonProps {
  sort: QuerySort;
  onChange: (sort: QuerySort) => void;
}

const SORTS: QuerySort[] = ['newest', 'oldest', 'kmAscending', 'kmDescending'];

export function SortButton({sort, onChange}: SortButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowDownUp}
        label={`${t('filters.sort.label')}: ${t(`filters.sort.${sort}`)}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('filters.sort.label')}
        options={SORTS.map(value => ({value, label: t(`filters.sort.${value}`)}))}
        value={sort}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
