/** Forbids `fromPath` to import any project file outside `allowedPaths`. */
function allowOnly(name, fromPath, allowedPaths) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath },
    to: { path: '^(src|modules|dev|companion|test|bench|scripts)/', pathNot: [fromPath, ...allowedPaths] },
  };
}

const PURE_LIBRARIES = [
  'zod',
  'zustand',
  'papaparse',
  'easysax',
  'udsv',
  'gps',
  'uqr',
  '@msgpack/msgpack',
  'pako',
  'crc-32',
  'date-fns',
  'sanitize-filename',
  'pretty-bytes',
  'react-native-logs',
];

module.exports = {
  forbidden: [
    allowOnly('core', '^src/core/', []),
    allowOnly('storage', '^src/storage/', ['^src/core/']),
    allowOnly('services', '^src/services/', ['^src/(core|storage)/']),
    allowOnly('rendering', '^src/rendering/', ['^src/core/']),
    allowOnly('ui', '^src/ui/', ['^src/(core|rendering|services)/']),
    allowOnly('routes', '^src/routes/', ['^src/ui/']),
    allowOnly('app', '^src/App', ['^src/(ui|rendering|services)/']),
    allowOnly('platform', '^src/platform/', [
      '^src/(core|rendering|services)/',
      '^src/storage/(sql|intact)Database',
      '^modules/',
    ]),
    allowOnly('modules', '^modules/', []),
    allowOnly('entry', '^index\\.tsx$', ['^src/']),
    allowOnly('dev', '^dev/', ['^src/(App|core|storage|services|rendering|ui)', '^companion/']),
    allowOnly('companion', '^companion/', ['^src/core/']),
    {
      name: 'services-are-injected',
      severity: 'error',
      from: { path: '^src/(ui/|platform/|App)' },
      to: { path: '^src/services/', dependencyTypesNot: ['type-only'] },
    },
    {
      name: 'pure-libraries-only',
      severity: 'error',
      from: { path: '^src/(core|storage|services)/' },
      to: { pathNot: ['^src/', `^node_modules/(@types/)?(${PURE_LIBRARIES.join('|')})/`] },
    },
    {
      name: 'no-dev-dependency-in-the-app',
      severity: 'error',
      from: { path: '^(src/|index\\.tsx)' },
      to: { dependencyTypes: ['npm-dev', 'core'], pathNot: '^node_modules/@types/' },
    },
    {
      name: 'no-dev-dependency-in-the-companion',
      severity: 'error',
      from: { path: '^companion/' },
      to: { dependencyTypes: ['npm-dev'], pathNot: '^node_modules/@types/' },
    },
    { name: 'no-unresolved-import', severity: 'error', from: {}, to: { couldNotResolve: true } },
    { name: 'no-module-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-cycle-between-domains',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/core/[^/]+$' },
      to: { path: '^src/core/[^/]+$', circular: true },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|public|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
