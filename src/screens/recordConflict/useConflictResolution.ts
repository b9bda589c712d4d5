import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm, useErrorToast, useToast} from '../../components/ui';
import {resolveConflict, useAppDispatch} from '../../redux';
import type {RecordConflict} from '../../types/entities';

type Choice = 'mine' | 'server';

interface ConflictResolution {
  keepCopy: (conflict: RecordConflict, choice: Choice) => Promise<void>;
  pendingChoice?: Choice;
}

/** `onResolved` receives the id of the record that holds the kept content. */
export function useConflictResolution(onResolved: (recordId: string) => void): ConflictResolution {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const [pendingChoice, setPendingChoice] = useState<Choice>();

  async function keepCopy({mine, server, isServerLocked}: RecordConflict, choice: Choice) {
    const isMine = choice === 'mine';
    const outcome = isMine && isServerLocked ? 'draft' : choice;
    const isConfirmed = await confirm({
      icon: isMine ? Smartphone : Cloud,
      title: t(`review.conflict.outcome.${outcome}.title`),
      message: t(`review.conflict.outcome.${outcome}.message`),
      confirmLabel: t(isMine ? 'review.conflict.keepMine' : 'review.conflict.keepServer'),
      destructive: !isMine,
    });
    if (!isConfirmed) {
      return;
    }
    setPendingChoice(choice);
    try {
      const keptId = await dispatch(resolveConflict(mine.id, choice, server.updatedAt));
      showToast({title: t(`review.conflict.outcome.${outcome}.done`)});
      onResolved(keptId);
    } catch (error) {
      setPendingChoice(undefined);
      showError(error);
    }
  }

  return {keepCopy, pendingChoice};
}
