import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Row} from '../../../components/ui';
import type {Template} from '../../../types/api';
import type {DraftState} from '../useTemplateDraft';

const APPEARANCE = {
  unpublished: {icon: Pencil, tone: 'warning'},
  draft: {icon: Pencil, tone: 'warning'},
  unsavedDraft: {icon: CircleAlert, tone: 'danger'},
  published: {icon: CircleCheck, tone: 'success'},
  archivedVersion: {icon: Archive, tone: 'neutral'},
} as const;

function getStatus(
  {archived}: Template,
  {draft, isUnsaved, currentVersion}: DraftState,
): keyof typeof APPEARANCE {
  if (draft) {
    return isUnsaved ? 'unsavedDraft' : 'draft';
  }
  if (!currentVersion) {
    return 'unpublished';
  }
  return archived ? 'archivedVersion' : 'published';
}

interface EditorStatusProps {
  template: Template;
  draftState: DraftState;
}

export function EditorStatus({template, draftState}: EditorStatusProps): ReactElement {
  const {t} = useTranslation();
  const status = getStatus(template, draftState);
  const version = template.currentVersion + (draftState.draft ? 1 : 0);
  return (
    <Row gap="xs">
      <Icon {...APPEARANCE[status]} size={14} />
      <AppText color="textSecondary" numberOfLines={2} style={styles.text}>
        {t(`templates.status.${status}`, {version})}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
});
