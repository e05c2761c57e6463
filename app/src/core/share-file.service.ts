import { toBase64 } from '@exodus/bytes/base64.js';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

/** Offers a file to other apps. Android shares only from the cache folder, which no backup holds. */
export async function shareFile(name: string, type: string, bytes: Uint8Array) {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
  await BlobUtil.fs.writeFile(path, toBase64(bytes), 'base64');
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
}
