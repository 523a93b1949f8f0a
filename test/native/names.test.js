// No compiler sees both sides of these bridges, so a mismatch would first appear on a device.
import ts from 'typescript';

import { captures, filesIn, NATIVE_MODULES, readSource, readSources } from './sources';

function parseTypeScriptDeclaration(source) {
  const file = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest);
  const declaration = file.statements.find(
    (node) => ts.isClassDeclaration(node) && node.name.text.endsWith('Native'),
  );
  const [events] = declaration.heritageClauses[0].types[0].typeArguments ?? [];
  const getNames = (members = []) => members.map((member) => member.name.text).sort();
  const methods = declaration.members.filter(ts.isMethodDeclaration);
  return {
    name: captures(source, /requireNativeModule<\w+>\('(\w+)'\)/g),
    constants: getNames(declaration.members.filter(ts.isPropertyDeclaration)),
    parameterCounts: Object.fromEntries(
      methods.map(({ name, parameters }) => [name.text, parameters.length]),
    ),
    events: getNames(events?.members),
  };
}

/** Matches a function's name, then its closure's parameter list if it has one. */
const NATIVE_FUNCTION =
  /\b(?:Async)?Function(?:<[^(]*>)?\("(\w+)"\)[^{]*\{(?:([^{}\n]*?)(?:->| in\b))?/g;

/** Expo supplies a `Promise` parameter itself. */
const countParameters = (parameterList = '') =>
  parameterList.match(/: (?!Promise\b)/g)?.length ?? 0;

/** Kotlin and Swift share the syntax of a module definition. */
const parseNativeDefinition = (source) => ({
  name: captures(source, /\bName\("(\w+)"\)/g),
  constants: captures(source, /\bConstant\("(\w+)"\)/g),
  parameterCounts: Object.fromEntries(
    Array.from(source.matchAll(NATIVE_FUNCTION), ([, name, list]) => [name, countParameters(list)]),
  ),
  events: captures(captures(source, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g),
});

const getPackageName = (kotlin) => kotlin.match(/^package ([\w.]+)/m)[1];

function getJniNames(kotlin) {
  return Array.from(kotlin.matchAll(/\bexternal fun (\w+)/g), ({ 1: method, index }) => {
    const classes = kotlin.slice(0, index).matchAll(/^(?:\w+ )*(?:class|object) (\w+)/gm);
    const [, className] = [...classes].at(-1);
    return ['Java', ...getPackageName(kotlin).split('.'), className, method].join('_');
  });
}

describe.each(NATIVE_MODULES)('%s', (name) => {
  const directory = `modules/${name}`;
  const declared = parseTypeScriptDeclaration(readSources(directory, '.ts'));
  const kotlinFiles = filesIn(`${directory}/android`, '.kt').map(readSource);
  const swift = readSources(`${directory}/ios`, '.swift');

  describe.each([
    ['Kotlin', kotlinFiles.join('\n')],
    ['Swift', swift],
  ])('in %s', (_, source) => {
    test('defines the name, constants, functions and events that TypeScript declares', () => {
      expect(declared.name).toHaveLength(1);
      expect(parseNativeDefinition(source)).toEqual(declared);
    });

    test('sends each declared event and no other', () => {
      expect(captures(source, /\bsendEvent\(\s*"(\w+)"/g)).toEqual(declared.events);
    });
  });

  test('lists its module classes for autolinking', () => {
    const { android, apple } = JSON.parse(readSource(`${directory}/expo-module.config.json`));
    const moduleClass = /\bclass (\w+) ?: Module\b/g;
    const kotlinClasses = kotlinFiles.flatMap((source) =>
      captures(source, moduleClass).map((className) => `${getPackageName(source)}.${className}`),
    );

    expect(android.modules).toEqual(kotlinClasses);
    expect(apple.modules).toEqual(captures(swift, moduleClass));
  });
});

test('JNI exports exactly the external functions that Kotlin declares', () => {
  const expectedNames = filesIn('modules', '.kt').map(readSource).flatMap(getJniNames).sort();

  expect(expectedNames).not.toEqual([]);
  expect(captures(readSources('modules', '.cpp'), /\b(Java_\w+)/g)).toEqual(expectedNames);
});
