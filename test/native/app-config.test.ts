import { expect, test } from 'vitest';
import { runExpo } from './support/commands';

function evaluateConfig(env: Record<string, string>): Promise<{ stdout: string }> {
  return runExpo(['config', '--json'], { env });
}

test('an EAS release build refuses an http backend', async () => {
  const env = { EAS_BUILD_PROFILE: 'preview', EXPO_PUBLIC_API_URL: 'http://api.example.com' };

  await expect(evaluateConfig(env)).rejects.toThrow('must be an https URL');
});

test('a release bundle refuses an http backend', async () => {
  const env = { EXPO_PUBLIC_API_URL: 'http://api.example.com' };

  await expect(runExpo(['export', '--platform', 'ios'], { env })).rejects.toThrow(
    'must be an https URL',
  );
});

test('a store build refuses a missing backend', async () => {
  await expect(evaluateConfig({ EAS_BUILD_PROFILE: 'production' })).rejects.toThrow('must be set');
});

test('a development build accepts an http backend', async () => {
  const { stdout } = await evaluateConfig({ EXPO_PUBLIC_API_URL: 'http://192.0.2.10:8080' });

  expect(stdout).toContain('network-analyzer-toolkit');
});
