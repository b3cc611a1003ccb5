import { join } from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { describe, expect, test } from 'vitest';
import { listFiles, PROJECT_ROOT, readText, runCommand, runJvmTool } from './support/commands';

const AUTOLINKING_PATH = join(PROJECT_ROOT, 'node_modules/.bin/expo-modules-autolinking');

registerDynamicLanguage({ swift });

/** tree-sitter recovers with an ERROR node, or with a zero-width node for a missing token. */
function listErrorLines(node: SgNode): number[] {
  // The grammar has no rule for the empty tuple, and reports a missing element in it.
  if (node.kind() === 'tuple_expression' && node.text() === '()') return [];
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

function findSwiftErrors(source: string): number[] {
  return listErrorLines(parse('swift', source).root());
}

async function resolveModules(platform: string): Promise<unknown[]> {
  const { stdout } = await runCommand(AUTOLINKING_PATH, [
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  return (JSON.parse(stdout) as { modules: unknown[] }).modules;
}

const APPLE_MODULES = await resolveModules('apple');
const ANDROID_MODULES = await resolveModules('android');

describe('Swift', () => {
  test.each(listFiles('{modules/*/ios,targets/*}/*.swift'))('%s parses', (path) => {
    expect(findSwiftErrors(readText(path))).toEqual([]);
  });

  test.each(['func run() { print(1 }', 'final class Probe {', 'let = 1'])(
    'the parser rejects `%s`',
    (source) => {
      expect(findSwiftErrors(source)).not.toEqual([]);
    },
  );
});

test('ktlint accepts every Kotlin file', async () => {
  const paths = listFiles('{modules/*/android/src,test/native}/**/*.kt');

  const { stdout } = await runJvmTool('ktlint', ['--log-level=error', ...paths]);

  expect(stdout).toBe('');
});

describe.each([
  { name: 'NetProbe', packageName: 'net-probe', namespace: 'expo.modules.netprobe' },
  { name: 'PhoneServices', packageName: 'phone-services', namespace: 'expo.modules.phoneservices' },
])('autolinking of $name', ({ name, packageName, namespace }) => {
  test('finds the pod and its Swift class', () => {
    expect(APPLE_MODULES).toContainEqual(
      expect.objectContaining({
        packageName,
        pods: [expect.objectContaining({ podName: name })],
        modules: [expect.objectContaining({ class: expect.stringContaining(`${name}Module`) })],
      }),
    );
  });

  test('finds the Gradle project and its Kotlin class', () => {
    const modules = [expect.objectContaining({ classifier: `${namespace}.${name}Module` })];

    expect(ANDROID_MODULES).toContainEqual(
      expect.objectContaining({ packageName, projects: [expect.objectContaining({ modules })] }),
    );
  });
});

test.each([
  { platform: 'ios', expected: true },
  { platform: 'android', expected: false },
])('react-native-wifi-reborn is linked on $platform: $expected', async ({ platform, expected }) => {
  const args = ['react-native-config', '--platform', platform, '--json'];

  const { stdout } = await runCommand(AUTOLINKING_PATH, args);

  const { dependencies } = JSON.parse(stdout) as { dependencies: object };
  expect('react-native-wifi-reborn' in dependencies).toBe(expected);
});
