import { describe, expect, test } from 'vitest';
import { PROBE_ERROR_CODES } from '../../src/ports/probe-error';
import { listFiles, readText } from './support/commands';
import {
  KOTLIN_SYNTAX,
  listDictionaryKeys,
  readNativeSurface,
  readTypeScriptContract,
  SWIFT_SYNTAX,
} from './support/module-surface';

const NET_PROBE = readTypeScriptContract('modules/net-probe/src/raw-module.ts');
const PHONE_SERVICES = readTypeScriptContract('modules/phone-services/src/raw-module.ts');

function readSources(pattern: string): string {
  return listFiles(pattern)
    .map((path) => readText(path))
    .join('\n');
}

describe.each([
  {
    language: 'Swift',
    syntax: SWIFT_SYNTAX,
    filePattern: 'ios/*.swift',
    unsentEvents: {},
    // The core supplies addresses, and iOS answers DNS queries with records.
    unusedFields: ['family', 'prefixLength', 'message', 'server'],
  },
  {
    language: 'Kotlin',
    syntax: KOTLIN_SYNTAX,
    filePattern: 'android/src/**/*.kt',
    unsentEvents: { onServiceFound: null },
    // The core supplies addresses, Android answers DNS queries with messages, and browses over UDP.
    unusedFields: [
      ...['family', 'prefixLength', 'ip'],
      ...['records', 'responseCode', 'name', 'recordType', 'ttl', 'data'],
      ...['type', 'host', 'port', 'txt'],
    ],
  },
])('$language', ({ syntax, filePattern, unsentEvents, unusedFields }) => {
  const source = readSources(`modules/net-probe/${filePattern}`);
  const expectedSurface = {
    functions: NET_PROBE.functions,
    events: { ...NET_PROBE.events, ...unsentEvents },
  };

  test("NetProbe has the contract's functions, arguments and events", () => {
    expect(readNativeSurface(source, syntax)).toEqual(expectedSurface);
  });

  test("NetProbe's results use exactly the contract's field names", () => {
    expect(listDictionaryKeys(source, syntax)).toEqual(
      NET_PROBE.fields.filter((field) => !unusedFields.includes(field)),
    );
  });

  test('every kebab-case literal in NetProbe is a ProbeErrorCode', () => {
    const codes = [...source.matchAll(/"([a-z]+(?:-[a-z]+)+)"/g)].map((match) => match[1]);

    expect(codes).toContain('connection-refused');
    expect(PROBE_ERROR_CODES).toEqual(expect.arrayContaining(codes));
  });

  test("PhoneServices has the contract's functions and arguments", () => {
    const surface = readNativeSurface(readSources(`modules/phone-services/${filePattern}`), syntax);

    expect(surface.functions).toContain('async writeWidgetSnapshot(json: string | null)');
    expect(surface).toEqual({ functions: PHONE_SERVICES.functions, events: PHONE_SERVICES.events });
  });

  test('the adapters require the modules by their declared names', () => {
    const declared = readSources(`modules/*/${filePattern}`).matchAll(/\bName\("(\w+)"\)/g);
    const required = readText('src/adapters/native-modules.ts').matchAll(/>\('(\w+)'\)/g);

    expect([...declared].map((match) => match[1])).toEqual(['NetProbe', 'PhoneServices']);
    expect([...required].map((match) => match[1])).toEqual(['NetProbe', 'PhoneServices']);
  });

  test.each([
    ['a renamed function', '"readStream"', '"readBytes"'],
    ['a commented-out function', 'AsyncFunction("cancelCall")', '// AsyncFunction("cancelCall")'],
    ['a function that became synchronous', 'AsyncFunction("cancelCall")', 'Function("cancelCall")'],
    ['a renamed argument', 'recordType: Int', 'queryType: Int'],
    ['an argument of another type', 'recordType: Int', 'recordType: String'],
    ['an argument that is no longer optional', 'serverName: String?', 'serverName: String'],
    ['a missing argument', 'port: Int,', ''],
    ['an undeclared event', 'Events("onCoreBatch", ', 'Events('],
    ['a renamed event field', '"isWrite"', '"isUpload"'],
  ])('the check detects %s', (_, original, replacement) => {
    expect(source).toContain(original);
    expect(readNativeSurface(source.replaceAll(original, replacement), syntax)).not.toEqual(
      expectedSurface,
    );
  });
});

test('Kotlin starts the headless task that the adapter registers', () => {
  const pattern = /TIMER_TASK_KEY = ['"](\w+)/;
  const [, registeredKey] = pattern.exec(readText('src/adapters/phone-foreground.ts'))!;
  const [, startedKey] = pattern.exec(readSources('modules/phone-services/android/src/**/*.kt'))!;

  expect(startedKey).toBe(registeredKey);
});
