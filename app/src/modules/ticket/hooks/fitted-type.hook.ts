import { useWindowDimensions } from 'react-native';

const DESIGN_WIDTH = 390;
const MARGINS = 64;

/** The face's large type is set to fit the paper, whatever the rider's text size. */
export function useFittedType() {
  const width = Math.min(useWindowDimensions().width, DESIGN_WIDTH);
  const scale = (width - MARGINS) / (DESIGN_WIDTH - MARGINS);
  return (designSize: number, leading = 1.25) => {
    const fontSize = Math.floor(designSize * scale);
    return { fontSize, lineHeight: Math.ceil(fontSize * leading) };
  };
}
