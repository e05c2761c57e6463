import { createContext } from 'react';

/** Any read can find that the session has lapsed, so the navigator gives every screen the way to sign in. */
export const SignInAgainContext = createContext<(() => void) | undefined>(
  undefined,
);
