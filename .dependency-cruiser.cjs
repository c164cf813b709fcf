/** Top to bottom. A feature may import from its own layer and those below it. */
const LAYERS = [
  ['bookings', 'desk', 'duty', 'journeys', 'operator', 'privacy', 'safety'],
  ['rides', 'tours', 'store'],
  ['drivers'],
  [
    'accounts',
    'audit',
    'closures',
    'fares',
    'notifications',
    'office',
    'payments',
    'photos',
    'places',
    'spreadsheets',
  ],
];

const FEATURES = '^(?:core/src|(?:server|app)/src/features)';
const anyOf = (names) => `${FEATURES}/(${names.join('|')})/`;
const wall = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    wall('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    wall('imports-resolve', { pathNot: '^tests/' }, { couldNotResolve: true }),
    wall('core-stands-alone', { path: '^core/' }, { path: '^(server|app|dev|tests|bench)/' }),
    wall(
      'core-has-no-io',
      { path: '^core/', pathNot: '\\.test\\.' },
      { dependencyTypes: ['core'] },
    ),
    wall('core-has-no-react', { path: '^core/' }, { path: 'node_modules/react' }),
    wall(
      'app-and-server-are-apart',
      { path: '^(app|server)/' },
      { path: '^(app|server)/', pathNot: '^$1/' },
    ),
    wall('only-tests-and-bench-import-dev', { pathNot: '^(dev|tests|bench)/' }, { path: '^dev/' }),
    wall('nothing-imports-tests', { pathNot: '^tests/' }, { path: '^tests/' }),
    wall('nothing-imports-bench', { pathNot: '^bench/' }, { path: '^bench/' }),
    wall(
      'only-the-wiring-imports-features',
      {
        path: '^(app|server)/src/',
        pathNot: '/src/(features/|navigation/|(createApp|createServer|addOperator)\\.)',
      },
      { path: '^(app|server)/src/features/' },
    ),
    wall(
      'only-entry-points-import-adapters',
      { path: '^(app|server)/src/', pathNot: '/src/(adapters/|main\\.|addOperator\\.)' },
      { path: '^(app|server)/src/adapters/' },
    ),
    wall(
      'features-meet-at-their-index',
      {
        path: '^(core/src/[^/]+|(?:server|app)/src/features/[^/]+|(?:server|app)/src/(?!features/)[^/]+)',
      },
      { path: `${FEATURES}/[^/]+/`, pathNot: ['^$1/', `${FEATURES}/[^/]+/index\\.ts$`] },
    ),
    wall(
      'every-feature-has-a-layer',
      { path: '^(server|app)/src/features/', pathNot: anyOf(LAYERS.flat()) },
      {},
    ),
    wall(
      'rides-tours-and-store-are-apart',
      { path: anyOf(LAYERS[1]) },
      { path: anyOf(LAYERS[1]), pathNot: `${FEATURES}/$1/` },
    ),
    ...LAYERS.slice(1).map((layer, above) =>
      wall(
        `${layer[0]}-layer-imports-downward`,
        { path: anyOf(layer) },
        { path: anyOf(LAYERS.slice(0, above + 1).flat()) },
      ),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(?!node_modules).*/(dist|\\.expo|\\.cache)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
