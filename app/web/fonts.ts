// Each weight comes in slices by unicode-range, so a screen fetches only the ones it draws from.
import '@fontsource/noto-sans-jp/400.css';
import '@fontsource/noto-sans-jp/700.css';
