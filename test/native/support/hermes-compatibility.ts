import { relative } from 'node:path';
import { Linter } from 'eslint';
import ts from 'typescript';
import { PROJECT_ROOT } from './commands';

/** What Hermes, React Native, Expo and Metro add to ECMAScript's globals. */
const RUNTIME_GLOBALS = `
  __DEV__ exports global module process require self window
  cancelAnimationFrame clearImmediate clearInterval clearTimeout queueMicrotask
  requestAnimationFrame setImmediate setInterval setTimeout
  AbortController AbortSignal atob btoa console DOMException Intl navigator performance
  structuredClone TextDecoder TextEncoder URL URLSearchParams
  Blob fetch File FileReader FormData Headers Request Response WebSocket XMLHttpRequest
`
  .trim()
  .split(/\s+/);

const MISSING_STANDARD_GLOBALS = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'];

/** Hermes implements little past ES2023, so all of it counts as missing. */
const NEWER_LIBRARY_PATTERN = /\/lib\.(es202[4-9]|es20[3-9]\d|esnext)\./;

/** Members up to ES2023 that Hermes lacks on at least one platform. */
const MISSING_MEMBERS = `
  toSorted DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter
  formatRange formatRangeToParts formatToParts supportedValuesOf
`
  .trim()
  .split(/\s+/);

const linter = new Linter();

/** Returns the globals that `source` uses and the phone lacks, except those it tests with typeof. */
export function listMissingGlobals(fileName: string, source: string): string[] {
  const compilerOptions = { target: ts.ScriptTarget.ESNext, jsx: ts.JsxEmit.ReactJSX };
  const { outputText } = ts.transpileModule(source, { fileName, compilerOptions });
  const messages = linter.verify(outputText, {
    languageOptions: { globals: Object.fromEntries(RUNTIME_GLOBALS.map((name) => [name, true])) },
    linterOptions: { noInlineConfig: true },
    rules: { 'no-undef': 'error', 'no-restricted-globals': ['error', ...MISSING_STANDARD_GLOBALS] },
  });
  const names = messages
    .filter(({ ruleId, fatal }) => ruleId !== null || fatal)
    .map(({ message, fatal }) => (fatal ? message : /'(.+)'/.exec(message)![1]!));
  return [...new Set(names)].filter((name) => !outputText.includes(`typeof ${name}`));
}

/** Returns `path: member` for each use of a built-in method or property that Hermes lacks. */
export function listMissingMembers(paths: string[]): string[] {
  const host = { ...ts.sys, onUnRecoverableConfigFileDiagnostic: () => undefined };
  const config = ts.getParsedCommandLineOfConfigFile(`${PROJECT_ROOT}/tsconfig.json`, {}, host)!;
  const program = ts.createProgram(paths, config.options);
  const checker = program.getTypeChecker();

  function isMissing(name: ts.MemberName): boolean {
    const declarations = checker.getSymbolAtLocation(name)?.declarations ?? [];
    const files = declarations.map((declaration) => declaration.getSourceFile());
    const libraries = files.filter((file) => program.isSourceFileDefaultLibrary(file));
    return (
      libraries.length > 0 &&
      (MISSING_MEMBERS.includes(name.text) ||
        libraries.every(({ fileName }) => NEWER_LIBRARY_PATTERN.test(fileName)))
    );
  }

  const findings: string[] = [];
  function visitNode(node: ts.Node, path: string): void {
    if (ts.isPropertyAccessExpression(node) && isMissing(node.name)) {
      findings.push(`${relative(PROJECT_ROOT, path)}: ${node.name.text}`);
    }
    node.forEachChild((child) => visitNode(child, path));
  }
  for (const path of paths) visitNode(program.getSourceFile(path)!, path);
  return findings;
}
