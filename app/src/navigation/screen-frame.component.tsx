import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CrashBoundary } from './crash-boundary.component';

function ScreenFrame({ children }: { children: ReactNode }) {
  // The app can open with screens beneath the pass; they wait until the rider gets to them.
  const focused = useIsFocused();
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) {
    setVisited(true);
  }
  return <CrashBoundary>{visited && children}</CrashBoundary>;
}

export const frameScreen = ({ children }: { children: ReactNode }) => (
  <ScreenFrame>{children}</ScreenFrame>
);
