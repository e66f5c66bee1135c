const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'sync', 'storage'];
const PURE_DIRECTORIES = ['lib', 'schemas', 'constants'];
const NATIVE_DIRECTORIES = ['services', 'widgets', 'modules'];
const PRODUCTION_DIRECTORIES = [...LAYERS, ...PURE_DIRECTORIES, ...NATIVE_DIRECTORIES];

const IMPORT_ZONES = [
	...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
	{ target: [...PURE_DIRECTORIES, ...NATIVE_DIRECTORIES], from: LAYERS },
	{ target: [...LAYERS, ...PURE_DIRECTORIES, 'registerApp.jsx'], from: NATIVE_DIRECTORIES },
	{ target: ['index.js', 'dev'], from: ['widgets', 'modules'] },
	{ target: [...PRODUCTION_DIRECTORIES, 'index.js', 'registerApp.jsx'], from: ['dev', 'test'] },
];

const BARREL_IMPORTS = ['date-fns', '@expo/vector-icons'].map((name) => ({
	name,
	message: `Import a subpath of ${name}; the barrel adds its whole content to the bundle.`,
}));

module.exports = defineConfig([
	{ ignores: ['output/', 'ios/', 'android/', '**/.expo/', '**/dist/', '**/.build/'] },
	expoConfig,
	{
		settings: {
			'import/internal-regex': '^@/',
			'import/resolver': {
				typescript: { project: './jsconfig.json', extensions: ['.js', '.jsx', '.json', '.ts'] },
			},
		},
		rules: {
			'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
			'import/order': [
				'error',
				{
					groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
					'newlines-between': 'always',
					alphabetize: { order: 'asc', caseInsensitive: true },
				},
			],
			'import/no-named-as-default-member': 'off',
			'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
			'no-restricted-syntax': [
				'error',
				{
					selector:
						'JSXOpeningElement[name.name="Pressable"]:not(:has(JSXAttribute[name.name=/^(role|aria-hidden)$/]))',
					message: 'A Pressable needs a role, or aria-hidden when it duplicates another control.',
				},
				{
					selector:
						'JSXOpeningElement[name.name="TextInput"]:not(:has(JSXAttribute[name.name="aria-label"]))',
					message: 'A TextInput needs an aria-label.',
				},
			],
		},
	},
	{
		files: [...PURE_DIRECTORIES, 'storage'].map((directory) => `${directory}/**`),
		rules: {
			'no-restricted-imports': [
				'error',
				{
					paths: BARREL_IMPORTS,
					patterns: [
						{
							group: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*'],
							message: 'Rules and repositories do not depend on React, React Native or Expo.',
						},
					],
				},
			],
		},
	},
	{
		files: ['**/__tests__/**', 'test/**'],
		languageOptions: { globals: { ...globals.jest, ...globals.node } },
		rules: { 'import/no-restricted-paths': 'off' },
	},
	{
		files: ['**/*.config.js', 'scripts/**', 'plugins/**', 'e2e/**', 'benchmarks/**'],
		languageOptions: { globals: globals.node },
	},
]);
