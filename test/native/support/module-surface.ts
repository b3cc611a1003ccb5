import { join } from 'node:path';
import ts from 'typescript';
import { PROJECT_ROOT } from './commands';

/** What JavaScript sees of a native module, in one notation for all three languages. */
export interface ModuleSurface {
  /** Such as `async readStream(callId: number)`. */
  functions: string[];
  /** Each declared event's payload keys. Null when the source never sends the event. */
  events: Record<string, string[] | null>;
}

interface Syntax {
  /** Captures `Async`, the name and the parameter list. */
  functionPattern: RegExp;
  /** Captures a key in a dictionary literal. */
  keyPattern: RegExp;
  /** TypeScript's name for each native type. */
  types: Record<string, string>;
}

const COMMON_TYPES = {
  Int: 'number',
  Double: 'number',
  String: 'string',
  'String?': 'string | null',
};

export const SWIFT_SYNTAX: Syntax = {
  functionPattern: /\b(Async)?Function\("(\w+)"\) \{(?:\s*\(([^)]*)\))?/g,
  keyPattern: /"(\w+)": /g,
  types: { ...COMMON_TYPES, Bool: 'boolean', Data: 'Uint8Array', '[String]': 'string[]' },
};

export const KOTLIN_SYNTAX: Syntax = {
  functionPattern: /\b(Async)?Function(?:<.*>)?\("(\w+)"\) \{(?:([\w\s:,<>?]*)->)?/g,
  keyPattern: /"(\w+)" to /g,
  types: {
    ...COMMON_TYPES,
    Boolean: 'boolean',
    ByteArray: 'Uint8Array',
    'List<String>': 'string[]',
  },
};

function formatSignature(isAsync: boolean, name: string, parameters: string[]): string {
  return `${isAsync ? 'async ' : ''}${name}(${parameters.join(', ')})`;
}

function listCaptures(source: string, pattern: RegExp): string[] {
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]!))].sort();
}

export function listDictionaryKeys(source: string, syntax: Syntax): string[] {
  return listCaptures(source, syntax.keyPattern);
}

export function readNativeSurface(source: string, syntax: Syntax): ModuleSurface {
  const code = source.replace(/^\s*\/\/.*$/gm, '');
  const functions = [...code.matchAll(syntax.functionPattern)].map(
    ([, prefix, name, list = '']) => {
      const parameters = [...list.matchAll(/(\w+): ([^,\s]+)/g)]
        .filter(([, , type]) => type !== 'Promise')
        .map(([, parameterName, type]) => `${parameterName}: ${syntax.types[type!] ?? type}`);
      return formatSignature(prefix !== undefined, name!, parameters);
    },
  );

  const declaration = /\bEvents\(([^)]*)\)/.exec(code)?.[1] ?? '';
  const events: ModuleSurface['events'] = {};
  for (const name of listCaptures(declaration, /"(\w+)"/g)) events[name] = null;
  for (const [, name, payload] of code.matchAll(/\bsendEvent\(\s*"(\w+)"([^)]*)\)/g)) {
    events[name! in events ? name! : `undeclared ${name}`] = listDictionaryKeys(payload!, syntax);
  }
  return { functions: functions.sort(), events };
}

/** `fields` holds the property names, at any depth, of every result and event. */
export function readTypeScriptContract(path: string): ModuleSurface & { fields: string[] } {
  const absolutePath = join(PROJECT_ROOT, path);
  const options = { strict: true, lib: ['lib.es2022.d.ts'], types: [] };
  const program = ts.createProgram([absolutePath], options);
  const checker = program.getTypeChecker();
  const interfaces = program
    .getSourceFile(absolutePath)!
    .statements.filter(ts.isInterfaceDeclaration);
  const findMembers = (pattern: RegExp): readonly ts.TypeElement[] =>
    interfaces.find(({ name }) => pattern.test(name.text))?.members ?? [];

  function listFields(type: ts.Type): string[] {
    if (type.isUnionOrIntersection()) return type.types.flatMap(listFields);
    if (checker.isArrayType(type)) return listFields(type.getNumberIndexType()!);
    if (!(type.flags & ts.TypeFlags.Object) || type.symbol.name === 'Uint8Array') return [];
    return type
      .getProperties()
      .flatMap((property) => [property.name, ...listFields(checker.getTypeOfSymbol(property))]);
  }

  // Expo provides addListener on every module.
  const methods = findMembers(/^Raw\w+Module$/)
    .filter(ts.isMethodSignature)
    .filter(({ name }) => name.getText() !== 'addListener');
  const functions = methods.map(({ name, parameters, type }) =>
    formatSignature(
      type!.getText().startsWith('Promise<'),
      name.getText(),
      parameters.map((parameter) => parameter.getText()),
    ),
  );
  const events = Object.fromEntries(
    findMembers(/^RawEvents$/).map((member) => [
      member.name!.getText(),
      listFields(checker.getTypeAtLocation(member)).sort(),
    ]),
  );
  const resultFields = methods.flatMap(({ type }) =>
    listFields(checker.getAwaitedType(checker.getTypeAtLocation(type!))!),
  );
  const fields = [...new Set([...resultFields, ...Object.values(events).flat()])].sort();
  return { functions: functions.sort(), events, fields };
}
