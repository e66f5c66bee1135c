const sharedConfig = {
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
	modulePathIgnorePatterns: ['<rootDir>/output/'],
};

const UNTRANSPILED_PACKAGES = [
	'react-native',
	'@react-native',
	'expo',
	'@expo',
	'@rn-primitives',
	'nativewind',
	'standard-navigation',
];

function createPlatformProject(platform) {
	return {
		...sharedConfig,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['<rootDir>/**/*.test.jsx'],
		resolver: 'react-native-worklets/jest/resolver.js',
		setupFiles: ['react-native-gesture-handler/jestSetup'],
		setupFilesAfterEnv: ['<rootDir>/test/setUpScreenTests.js'],
		transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/test/emptyModule.js',
			'^react-native-gesture-handler/ReanimatedSwipeable$':
				'react-native-gesture-handler/src/components/ReanimatedSwipeable',
			...sharedConfig.moduleNameMapper,
		},
	};
}

// `*.test.js` runs in plain Node; `*.test.jsx` runs under both platform presets.
module.exports = {
	testTimeout: 120_000,
	watchman: false,
	globalSetup: '<rootDir>/test/compileStyles.js',
	projects: [
		{
			...sharedConfig,
			displayName: 'node',
			testEnvironment: 'node',
			testMatch: ['<rootDir>/**/*.test.js'],
			testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/build/'],
			transform: {
				'\\.jsx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
			},
		},
		createPlatformProject('ios'),
		createPlatformProject('android'),
	],
};
