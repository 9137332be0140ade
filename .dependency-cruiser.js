const TEST = '\\.test\\.tsx?$';
const ADAPTER = '\\.adapter\\.tsx?$';

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-google-signin/google-signin',
  'react-native-config',
  'react-native-contacts',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
];

const forbid = (name, from, to) => ({name, severity: 'error', from, to});

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, {circular: true}),
    forbid('every-import-resolves', {}, {couldNotResolve: true}),
    forbid(
      'domain-stands-alone',
      {path: '^core/src/domain/', pathNot: TEST},
      {pathNot: ['^core/src/domain/', 'node_modules/']},
    ),
    forbid(
      'data-imports-nothing-built-on-it',
      {path: '^core/src/data/', pathNot: TEST},
      {path: '^core/src/(documents|features|forms|hooks)/'},
    ),
    forbid(
      'documents-only-draw-what-they-are-given',
      {path: '^core/src/documents/', pathNot: TEST},
      {path: '^core/src/(data|features|forms|hooks)/'},
    ),
    forbid(
      'core-runs-anywhere',
      {path: '^core/', pathNot: TEST},
      {path: ['^(src|web|backend)/', 'node_modules/(react-native|react-dom)/']},
    ),
    forbid(
      'core-needs-no-node',
      {path: '^core/', pathNot: TEST},
      {dependencyTypes: ['core']},
    ),
    forbid(
      'backend-takes-no-client-code',
      {path: '^backend/', pathNot: TEST},
      {
        path: '^(core|src|web)/',
        pathNot: '^core/src/(domain|contract|documents/(statementPage|legal))/',
      },
    ),
    forbid(
      'clients-meet-only-in-core',
      {path: '^(src|web)/', pathNot: TEST},
      {path: '^(src|web|backend)/', pathNot: '^$1/'},
    ),
    forbid(
      'no-feature-imports-another',
      {path: '^(src|web/src|core/src)/features/([^/]+)/', pathNot: TEST},
      {path: '^$1/features/', pathNot: '^$1/features/$2/'},
    ),
    forbid(
      'shared-parts-import-no-feature',
      {
        path: '^(src|web/src|core/src)/(components|forms|hooks|services|store)/',
        pathNot: TEST,
      },
      {path: '^$1/features/'},
    ),
    forbid(
      'only-adapters-import-device-libraries',
      {path: '^(App|src/|core/)', pathNot: [ADAPTER, TEST]},
      {path: `node_modules/(${DEVICE_LIBRARIES.join('|')})/`},
    ),
    forbid(
      'only-the-entry-gathers-adapters',
      {path: '^(App|src/|dev/)', pathNot: [ADAPTER, TEST]},
      {path: `^src/.+${ADAPTER}`},
    ),
    forbid(
      'only-tests-import-dev',
      {pathNot: ['^dev/', TEST]},
      {path: '^dev/'},
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: ['^(backend|web)/dist/', '^dev/bench/peers/']},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
