import { useEffect, useState, type ComponentType } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code loads when it is first needed. `React.lazy` would do,
 * but React holds back a suspended screen for 300 ms.
 */
export function loadLater<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async () => {
    Loaded ??= (await load()).default;
  };
  loaders.push(preload);

  function LoadedLater(props: Props) {
    const [, settle] = useState<unknown>();
    useEffect(() => {
      if (!Loaded) {
        preload().then(
          () => settle(true),
          // Thrown while rendering, where the error boundary can see it.
          error =>
            settle(() => {
              throw error;
            }),
        );
      }
    }, []);
    return Loaded ? <Loaded {...props} /> : null;
  }
  return Object.assign(LoadedLater, { preload });
}

/** Loads what is left, one by one, so that no later tap waits for code. */
export async function preloadTheRest() {
  for (const preload of loaders) {
    await preload();
  }
}
