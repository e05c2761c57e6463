import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Colours } from './theme';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColours = () => palettes[useScheme()];

/** Makes a hook that gives a style sheet in the current light or dark colours. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
) {
  const sheets: Partial<Record<keyof typeof palettes, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}
