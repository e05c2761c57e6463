import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { SignInAgainContext } from '../shared/components/sign-in-again.context';
import { useSignInAgain } from '../shared/hooks/sign-in-again.hook';
import { CrashBoundary } from './crash-boundary.component';

function ScreenFrame({ children }: { children: ReactNode }) {
  // The app can open with screens beneath the pass; they wait until the rider gets to them.
  const focused = useIsFocused();
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) {
    setVisited(true);
  }
  return (
    <SignInAgainContext value={useSignInAgain()}>
      <CrashBoundary>{visited && children}</CrashBoundary>
    </SignInAgainContext>
  );
}

export const frameScreen = ({ children }: { children: ReactNode }) => (
  <ScreenFrame>{children}</ScreenFrame>
);
