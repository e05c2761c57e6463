import fontUrl from '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf?url';
import axios from 'axios';

/** The whole of Noto Sans JP Regular; the screens load only slices of it. */
export async function readFontBytes(): Promise<Uint8Array> {
  const { data } = await axios.get<ArrayBuffer>(fontUrl, {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}
