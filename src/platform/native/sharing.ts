import {Linking} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import type {SharingService} from '../services';
import {throwPlatformError} from './nativeErrors';
import {toFileUri} from './sandbox';

export const sharing: SharingService = {
  shareFiles(sharedFiles) {
    const [mimeType, ...otherMimeTypes] = new Set(sharedFiles.map(file => file.mimeType));
    const type = otherMimeTypes.length === 0 ? mimeType : '*/*';
    const urls = sharedFiles.map(({path}) => toFileUri(path));
    // On Android `urls` always sends a multiple-file intent, which fewer apps accept.
    return openShareSheet(urls.length === 1 ? {url: urls[0], type} : {urls, type});
  },
  shareText: message => openShareSheet({message}),
  async openUrl(url) {
    await Linking.openURL(url).catch(throwPlatformError);
  },
};

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({...options, failOnCancel: false}).catch(throwPlatformError);
}
