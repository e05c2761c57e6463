import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** The whole of Noto Sans JP Regular, from the file that the screens draw with. */
export async function readFontBytes(): Promise<Uint8Array> {
  const { fs } = BlobUtil;
  const path =
    Platform.OS === 'android'
      ? fs.asset('fonts/Noto Sans JP.ttf')
      : `${fs.dirs.MainBundleDir}/NotoSansJP_400Regular.ttf`;
  return fromBase64(await fs.readFile(path, 'base64'));
}
