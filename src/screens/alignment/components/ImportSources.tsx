import Milestone from 'lucide-react-native/icons/milestone';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import type {PickedDocument} from '../../../platform';
import {ActionLabel} from './ActionLabel';

interface ImportSourcesProps {
  document: PickedDocument;
  hasPastedPosts: boolean;
  hasFilePosts: boolean;
  onChooseFile: () => void;
  onEditPosts: () => void;
}

export function ImportSources({
  document,
  hasPastedPosts,
  hasFilePosts,
  onChooseFile,
  onEditPosts,
}: ImportSourcesProps): ReactElement {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const unpastedSource = hasFilePosts ? 'file' : 'none';
  return (
    <ListGroup>
      <ListRow
        icon={Route}
        title={document.fileName || t('alignment.unnamedFile')}
        subtitle={formatBytes(document.sizeBytes)}
        trailing={<ActionLabel text={t('alignment.change')} />}
        onPress={onChooseFile}
      />
      <ListRow
        icon={Milestone}
        title={t('alignment.posts.title')}
        subtitle={t(`alignment.posts.source.${hasPastedPosts ? 'pasted' : unpastedSource}`)}
        trailing={<ActionLabel text={t(hasPastedPosts ? 'common.edit' : 'alignment.posts.add')} />}
        onPress={onEditPosts}
      />
    </ListGroup>
  );
}
