import {Linking} from 'react-native';
import Share from 'react-native-share';
import type {SharingService} from '../services';
import {throwPlatformError} from './nativeErrors';
import {toFileUri} from './sandbox';

export const sharing: SharingService = {
  async shareFiles(sharedFiles) {
    const [mimeType, ...otherMimeTypes] = new Set(sharedFiles.map(file => file.mimeType));
    const type = otherMimeTypes.length === 0 ? mimeType : '*/*';
    const urls = sharedFiles.map(({path}) => toFileUri(path));
    // On Android `urls` always sends a multiple-file intent, which fewer apps accept.
    const content = urls.length === 1 ? {url: urls[0]} : {urls};
    await Share.open({...content, type, failOnCancel: false}).catch(throwPlatformError);
  },
  async openUrl(url) {
    await Linking.openURL(url).catch(throwPlatformError);
  },
};
