import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, ScrollContent, TopBar} from '../ui';

export function EditorUnavailable({message}: {message?: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <ScrollContent>
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('templates.unavailable.title')}
          message={message ?? t('templates.unavailable.message')}
          action={{label: t('templates.unavailable.action'), onPress: navigation.goBack}}
        />
      </ScrollContent>
    </Screen>
  );
}
