import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';

registerDynamicLanguage({ swift });

const MODULE_NAMES = fs.readdirSync('modules');
const NATIVE_EXTENSIONS = { android: '.kt', ios: '.swift' };

function listSourcePaths(directory, extension) {
  const relativePaths = fs.readdirSync(directory, { recursive: true });
  return relativePaths.filter((name) => name.endsWith(extension)).map((name) => path.join(directory, name));
}

function readModuleConfig(moduleName) {
  const { android, apple } = JSON.parse(fs.readFileSync(`modules/${moduleName}/expo-module.config.json`, 'utf8'));
  return Object.entries({ android, ios: apple }).filter(([, config]) => config !== undefined);
}

function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function formatSignature(name, parameterNames, isAsync) {
  return `${isAsync ? 'async ' : ''}${name}(${parameterNames.join(', ')})`;
}

function readBinding(moduleName, platform) {
  const source = fs.readFileSync(`modules/${moduleName}/index.ts`, 'utf8');
  const findNodes = (kind, node = parse('TypeScript', source).root()) => node.findAll({ rule: { kind } });
  const isOnPlatform = (method) =>
    (method
      .prev()
      .text()
      .match(/@platform (\w+)/)?.[1] ?? platform) === platform;
  const propertyNames = findNodes('property_signature').map((property) => property.field('name').text());
  return {
    name: findCaptures(source, /requireNativeModule<\w+>\('(\w+)'\)/g),
    signatures: findNodes('method_signature')
      .filter(isOnPlatform)
      .map((method) => {
        const parameterNames = findNodes('required_parameter', method).map((node) => node.field('pattern').text());
        return formatSignature(method.field('name').text(), parameterNames, method.text().includes('Promise<'));
      }),
    eventNames: propertyNames.filter((name) => /^on[A-Z]/.test(name)),
    payloadWords: [
      ...propertyNames,
      ...findCaptures(source, /export const [A-Z_]+ = '(\w+)'/g),
      ...findNodes('literal_type').flatMap((node) => findCaptures(node.text(), /'(\w+)'/g)),
    ],
  };
}

/** Expo's definition DSL is the same in Kotlin and Swift, apart from Swift's parentheses around parameters. */
function readDefinition(moduleName, platform) {
  const sourcePaths = listSourcePaths(`modules/${moduleName}/${platform}`, NATIVE_EXTENSIONS[platform]);
  const source = sourcePaths.map((sourcePath) => fs.readFileSync(sourcePath, 'utf8')).join('\n');
  const functions = source.matchAll(
    /\b(Async)?Function\("(\w+)"\) (?:Coroutine )?\{(?:\s+\(?((?:\w+: [\w<>[\]?]+,?\s*)+))?/g,
  );
  return {
    name: findCaptures(source, /\bName\("(\w+)"\)/g),
    signatures: [...functions].map(([, asyncPrefix, name, parameters = '']) =>
      formatSignature(name, findCaptures(parameters, /(\w+): (?!Promise)/g), asyncPrefix !== undefined),
    ),
    eventNames: findCaptures(source.match(/\bEvents\([^)]*\)/)?.[0] ?? '', /"(\w+)"/g),
    classNames: findCaptures(source, /\bclass (\w+) ?: Module\b/g),
    payloadKeys: [/"(\w+)" to /g, /[[,]\s*"(\w+)": /g, /\["(\w+)"\] =/g, /@Field va[lr] (\w+)/g].flatMap((pattern) =>
      findCaptures(source, pattern),
    ),
    sentEventNames: findCaptures(source, /(?:sendEvent|Observing)\("(\w+)"/g),
    payloadWords: [...findCaptures(source, /"(\w+)"/g), ...findCaptures(source, /@Field va[lr] (\w+)/g)],
  };
}

describe.each(MODULE_NAMES)('%s', (moduleName) => {
  test.each(readModuleConfig(moduleName))('TypeScript and %s agree on every name', (platform, config) => {
    const binding = readBinding(moduleName, platform);
    const definition = readDefinition(moduleName, platform);
    expect(binding.signatures.length).toBeGreaterThan(0);
    expect(definition.classNames).toEqual(config.modules.map((className) => className.split('.').at(-1)));
    expect(definition.payloadKeys.filter((key) => !binding.payloadWords.includes(key))).toEqual([]);
    expect(definition.name).toEqual(binding.name);
    expect(definition.signatures).toEqual(binding.signatures);
    expect(definition.eventNames).toEqual(binding.eventNames);
    expect(definition.sentEventNames.filter((name) => !binding.eventNames.includes(name))).toEqual([]);
    // iOS declares onBackgroundError but has no background service to send it.
    const expectedUnusedWords = moduleName === 'stream-publisher' && platform === 'ios' ? ['message'] : [];
    expect(binding.payloadWords.filter((word) => !definition.payloadWords.includes(word))).toEqual(expectedUnusedWords);
  });
});

describe('Swift syntax', () => {
  /** The parser represents a missing brace or parenthesis as a leaf of zero length, not as an ERROR node. */
  function findErrorLines(node) {
    const { start, end } = node.range();
    const isError = node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index);
    return isError ? [start.line + 1] : node.children().flatMap(findErrorLines);
  }

  test.each(listSourcePaths('modules', '.swift'))('%s parses', (sourcePath) => {
    expect(findErrorLines(parse('swift', fs.readFileSync(sourcePath, 'utf8')).root())).toEqual([]);
  });

  test.each(['class A { func b() {}', 'let a = b(1', 'func (a: Int) -> {}'])('the check rejects "%s"', (source) => {
    expect(findErrorLines(parse('swift', source).root())).not.toEqual([]);
  });
});
