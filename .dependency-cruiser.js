// Imports run downward only. Each list goes from the top layer to the bottom one.
const APP_LAYERS = [
  ['navigation', 'store'],
  ['modules'],
  ['shared'],
  ['core', 'config'],
];
const APP_MODULES = [
  ['home', 'settings'],
  ['pass', 'discount'],
  ['purchase'],
  ['payment'],
  ['ticket', 'link', 'station'],
  ['draft', 'disruption'],
  ['auth'],
];
const SERVER_LAYERS = [
  ['cli'],
  ['app'],
  ['modules', 'test-provider'],
  ['core'],
];
const PACKAGES = [['rules'], ['contract']];

const TESTS = '\\.test\\.tsx?$';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to: { path: to },
});

const downwardOnly = (folder, layers) => {
  const within = names => `^${folder}/(${names.join('|')})/`;
  return layers
    .slice(1)
    .map((layer, above) =>
      forbid(
        `upward-from-${layer.join('-')}`,
        within(layer),
        within(layers.slice(0, above + 1).flat()),
      ),
    );
};

// What holds state, or reads it.
const STATE = [
  'node_modules/(@react-navigation|@tanstack|@reduxjs|react-redux|redux-persist)/',
  '^app/src/config/query-client',
  '^app/src/.*\\.(hook|slice|selector|repository|service|schema)\\.',
];
// These hooks know only the language, the theme, the screen and a timer.
const DRAWING_HOOKS =
  '^app/src/.*/(announcement|error-text|fitted-type|theme|ticket-conditions|ticking|wording)\\.hook\\.';
const withRole = roles =>
  `^app/src/(modules|shared)/(?!.*/store/).*\\.(${roles})\\.`;

/** A type may be imported from anywhere, since it only names what is given. */
const drawsOnly = (name, from, to) => ({
  ...forbid(name, from),
  to: {
    path: to,
    pathNot: [DRAWING_HOOKS, '^app/src/core/crash-report'],
    dependencyTypesNot: ['type-only'],
  },
});

export default {
  forbidden: [
    { name: 'cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'unresolved',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, pathNot: '\\?url$' },
    },
    ...downwardOnly('app/src', APP_LAYERS),
    ...downwardOnly('app/src/modules', APP_MODULES),
    ...downwardOnly('server/src', SERVER_LAYERS),
    ...downwardOnly('packages', PACKAGES),
    // Also what a component may import, so that it cannot reach state through another file.
    drawsOnly(
      'component-draws-what-it-is-given',
      [withRole('component|style|util|constant|context'), DRAWING_HOOKS],
      [...STATE, '\\.(view-model|screen)\\.'],
    ),
    drawsOnly('screen-asks-its-view-model', withRole('screen'), STATE),
    forbid('upward-to-app-root', '^app/src/[^/]+/', '^app/src/[^/]+$'),
    forbid(
      'provider-stands-alone',
      '^server/src/test-provider/',
      '^server/src/modules/',
    ),
    forbid('app-to-server', '^app/src/', '^server/'),
    forbid('server-to-app', '^server/src/', '^app/'),
    forbid('package-to-product', '^packages/', '^(app|server)/'),
    forbid(
      'source-to-tests',
      '^(app|server|packages/[^/]+)/src/',
      `^(app|server|packages/[^/]+)/test/|^e2e/|^bench/|${TESTS}`,
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
