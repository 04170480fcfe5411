import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..');

export function runExpo(cliArguments: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
}

export function withScratchDirectory<Result>(task: (directory: string) => Result): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'topicscope-'));
  try {
    return task(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

/** Exports the iOS and Android bundles, and returns the project-relative path of every module in them. */
export function listPhoneModules(): string[] {
  return withScratchDirectory((outputDirectory) => {
    // The Hermes compiler is not published for Linux on Arm.
    const bytecodeArguments =
      process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    runExpo(
      [
        'export',
        '-p',
        'ios',
        '-p',
        'android',
        '--source-maps',
        '--output-dir',
        outputDirectory,
        ...bytecodeArguments,
      ],
      PROJECT_ROOT,
    );

    const modulePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith('.map'))
      .flatMap(
        (filePath): string[] =>
          JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8')).sources,
      );
    return [
      ...new Set(modulePaths.map((modulePath) => modulePath.replace(PROJECT_ROOT, '').replace(/^\//, ''))),
    ];
  });
}
