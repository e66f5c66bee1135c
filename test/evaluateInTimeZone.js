import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

/**
 * Evaluates `expression` with the named exports of `modulePath` in a process whose zone is `timeZone`,
 * because Node reads TZ only at startup. The result passes through JSON.
 */
export function evaluateInTimeZone(timeZone, modulePath, expression) {
	const { outputFiles } = buildSync({
		stdin: {
			contents: `import * as rules from '${modulePath}'; console.log(JSON.stringify(${expression}));`,
			resolveDir: path.join(__dirname, '..'),
		},
		bundle: true,
		write: false,
		tsconfig: path.join(__dirname, '../jsconfig.json'),
	});
	const output = execFileSync(process.execPath, {
		input: outputFiles[0].text,
		env: { ...process.env, TZ: timeZone },
	});
	return JSON.parse(output);
}
