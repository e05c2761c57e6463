import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** What the app wrote, as it wrote it, by path. */
export const files = new Map<string, string>();

export default {
  fs: {
    dirs: {
      CacheDir: '/cache',
      MainBundleDir: dirname(
        require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
      ),
    },
    readFile: (path: string, encoding: 'base64' | 'utf8') =>
      readFile(path, encoding),
    async writeFile(path: string, data: string) {
      files.set(path, data);
    },
    async unlink(path: string) {
      files.delete(path);
    },
  },
};
