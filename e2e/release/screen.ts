type Props = Record<string, unknown>;

/** What React hands to the native renderer. */
export interface View {
  tag: number;
  type: string;
  props: Props;
  children: View[];
  fiber: unknown;
}

const clone = (view: View, props: Props, children: View[]): View => ({
  ...view,
  props: { ...view.props, ...props },
  children: [...children],
});

/** A stack keeps the screens beneath its top one. */
const shown = (view: View): View[] => [
  view,
  ...view.children
    .slice(view.type === 'RNSScreenStack' ? -1 : 0)
    .flatMap(shown),
];

export const textOf = (view: View) =>
  shown(view)
    .filter(({ type }) => type === 'RCTRawText')
    .map(({ props }) => props.text)
    .join('\n');

/** Stands in for Fabric. It keeps the tree of views, and lays nothing out. */
export function createScreen() {
  let roots: View[] = [];
  let onEvent: (fiber: unknown, name: string, event: Props) => void;

  const fabric = {
    createNode: (
      tag: number,
      type: string,
      _root: number,
      props: Props | null,
      fiber: unknown,
    ): View => ({ tag, type, props: { ...props }, children: [], fiber }),
    cloneNodeWithNewProps: (view: View, props: Props) =>
      clone(view, props, view.children),
    cloneNodeWithNewChildren: (view: View) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props) =>
      clone(view, props, []),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot(_root: number, set: View[]) {
      roots = set;
      frames.push(roots.map(textOf).join('\n'));
    },
    registerEventHandler: (handler: typeof onEvent) => (onEvent = handler),
    dispatchCommand() {},
    measure() {},
    setIsJSResponder() {},
  };
  /** The text of every frame so far, so that one wrong for a moment is seen too. */
  const frames: string[] = [];

  const fire = (view: View, name: string, event: Props) =>
    onEvent(view.fiber, name, { target: view.tag, ...event });

  return {
    fabric,
    frames,
    views: () => roots.flatMap(shown),
    touch(view: View) {
      const finger = { target: view.tag, identifier: 0, timestamp: Date.now() };
      const event = { ...finger, changedTouches: [finger] };
      fire(view, 'topTouchStart', { ...event, touches: [finger] });
      fire(view, 'topTouchEnd', { ...event, touches: [] });
    },
    type: (view: View, text: string) =>
      fire(view, 'topChange', { text, eventCount: 1 }),
  };
}
