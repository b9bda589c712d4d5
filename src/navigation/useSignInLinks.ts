import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useToast} from '../components/ui';
import {parseSignInLink} from '../domain/accountValidation';
import {selectUser, useAppSelector} from '../redux';
import type {RootStackParamList} from '../types/navigation';

/** Handles the sign-in link that launched the app, and those opened while it runs. */
export function useSignInLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const {t} = useTranslation();
  const showToast = useToast();
  const user = useAppSelector(selectUser);

  const openUrl = useEffectEvent((url: string | null) => {
    const link = url && parseSignInLink(url);
    if (!link) {
      return;
    }
    if (user) {
      showToast({tone: 'info', title: t('auth.link.alreadySignedIn', {email: user.email})});
      return;
    }
    navigation.navigate('SignInLink', link);
  });

  useEffect(() => {
    if (!isReady) {
      return;
    }
    void Linking.getInitialURL().then(url => openUrl(url));
    const subscription = Linking.addEventListener('url', ({url}) => openUrl(url));
    return () => subscription.remove();
  }, [isReady]);
}
