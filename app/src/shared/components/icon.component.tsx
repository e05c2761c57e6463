import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { useColours } from '../theme/theme.hook';
import type { Ink } from './text.component';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, ink = 'accent' }: Props) {
  return (
    <Ionicons name={name} size={size} color={useColours()[ink]} aria-hidden />
  );
}
