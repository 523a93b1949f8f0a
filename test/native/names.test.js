// No compiler sees both sides of these bridges, so a mismatch would first show on a phone.
import ts from 'typescript';

import { captures, filesIn, NATIVE_MODULES, readSource, readSources } from './sources';

function declaredInTypeScript(source) {
  const file = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest);
  const declaration = file.statements.find(
    (node) => ts.isClassDeclaration(node) && node.name.text.endsWith('Native'),
  );
  const [events] = declaration.heritageClauses[0].types[0].typeArguments ?? [];
  const namesOf = (members = []) => members.map((member) => member.name.text).sort();
  return {
    name: captures(source, /requireNativeModule<\w+>\('(\w+)'\)/g),
    functions: namesOf(declaration.members),
    events: namesOf(events?.members),
  };
}

/** Kotlin and Swift spell a module's definition alike. */
const definedNatively = (source) => ({
  name: captures(source, /\bName\("(\w+)"\)/g),
  functions: captures(source, /\b(?:Async)?Function(?:<[^(]*>)?\("(\w+)"/g),
  events: captures(captures(source, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g),
});

const packageOf = (kotlin) => kotlin.match(/^package ([\w.]+)/m)[1];

function jniNames(kotlin) {
  return Array.from(kotlin.matchAll(/\bexternal fun (\w+)/g), ({ 1: method, index }) => {
    const owners = kotlin.slice(0, index).matchAll(/^(?:\w+ )*(?:class|object) (\w+)/gm);
    const [, owner] = [...owners].at(-1);
    return ['Java', ...packageOf(kotlin).split('.'), owner, method].join('_');
  });
}

describe.each(NATIVE_MODULES)('%s', (name) => {
  const folder = `modules/${name}`;
  const adapter = readSource(`${folder}/index.ts`);
  const declared = declaredInTypeScript(adapter);
  const kotlinFiles = filesIn(`${folder}/android`, '.kt').map(readSource);
  const swift = readSources(`${folder}/ios`, '.swift');

  describe.each([
    ['Kotlin', kotlinFiles.join('\n')],
    ['Swift', swift],
  ])('in %s', (_, source) => {
    test('defines the module, functions and events that TypeScript declares', () => {
      expect(declared.name).toHaveLength(1);
      expect(definedNatively(source)).toEqual(declared);
    });

    test('sends each declared event and no other', () => {
      expect(captures(source, /\bsendEvent\(\s*"(\w+)"/g)).toEqual(declared.events);
    });
  });

  test('names its own classes for autolinking', () => {
    const { android, apple } = JSON.parse(readSource(`${folder}/expo-module.config.json`));
    const moduleClass = /\bclass (\w+) ?: Module\b/g;
    const kotlinClasses = kotlinFiles.flatMap((source) =>
      captures(source, moduleClass).map((className) => `${packageOf(source)}.${className}`),
    );

    expect(android.modules).toEqual(kotlinClasses);
    expect(apple.modules).toEqual(captures(swift, moduleClass));
  });
});

test('JNI exports exactly the external functions that Kotlin declares', () => {
  const external = filesIn('modules', '.kt').map(readSource).flatMap(jniNames).sort();

  expect(external).not.toEqual([]);
  expect(captures(readSources('modules', '.cpp'), /\b(Java_\w+)/g)).toEqual(external);
});
