// Checks the iOS project without Xcode. It cannot replace a build: it does not type-check.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import xcode from 'xcode';

const SOURCE_DIRECTORY = 'ios/Chalkover';
const FONT_DIRECTORY = 'src/assets/fonts';
const PROJECT_PATH = 'ios/Chalkover.xcodeproj/project.pbxproj';

const readText = filePath => readFileSync(filePath, 'utf8');
const readCode = filePath => readText(filePath).replace(/\/\/.*|\/\*[^]*?\*\//g, '');
const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);
const findMissing = (expected, actual) => expected.filter(item => !actual.includes(item));

function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name));
}

/** The parser recovers by wrapping text in an ERROR node, or by inserting an empty token. */
function findSyntaxErrors(node) {
  const isInvalid = node.kind() === 'ERROR' || node.text() === '';
  return isInvalid ? [node] : node.children().flatMap(findSyntaxErrors);
}

function checkSwiftSyntax() {
  registerDynamicLanguage({ swift });
  return listFiles(SOURCE_DIRECTORY, /\.swift$/).flatMap(filePath =>
    findSyntaxErrors(parse('swift', readText(filePath)).root()).map(
      node => `${filePath}:${node.range().start.line + 1}: syntax error`,
    ),
  );
}

function generateSpecHeader(libraryName) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chalkover-codegen-'));
  try {
    const options = ['--platform', 'ios', '--outputPath', outputDirectory];
    execFileSync('npx', ['react-native', 'codegen', ...options]);
    const codegenDirectory = path.join(outputDirectory, 'build/generated/ios/ReactCodegen');
    return readCode(path.join(codegenDirectory, libraryName, `${libraryName}.h`));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns the instance methods in Objective-C `code`, such as `(void)cancelCopy:(NSString*)`. */
function findSignatures(code) {
  return findCaptures(code, /^- (\([^;{]+)/gm).map(declaration =>
    declaration.replace(/(:\s*\([^)]*\))\s*\w+/g, '$1').replace(/\s/g, ''),
  );
}

const getSelector = signature => signature.replace(/\([^)]*\)/g, '');

function checkModule(specHeader, moduleName, adapterName) {
  const [adapterPath] = listFiles(SOURCE_DIRECTORY, new RegExp(`\\b${adapterName}\\.mm$`));
  if (!adapterPath) return [`${SOURCE_DIRECTORY}: ${adapterName}.mm does not exist`];
  const swiftPath = path.join(path.dirname(adapterPath), `${moduleName}Module.swift`);

  const findDeclaration = prefix => specHeader.match(new RegExp(`${prefix}\\b[^]*?@end`))[0];
  const signatures = findSignatures(findDeclaration(`@protocol Native${moduleName}Spec`));
  const emitters = findCaptures(
    findDeclaration(`@interface Native${moduleName}SpecBase`),
    /(emitOn\w+):/g,
  );
  const adapterCode = readCode(adapterPath);
  const swiftSelectors = findCaptures(readCode(swiftPath), /@objc\(([\w:]+)\)/g);

  return [
    ...findMissing(signatures, findSignatures(adapterCode)).map(
      signature => `${adapterPath}: does not implement ${signature}`,
    ),
    ...findMissing(emitters, findCaptures(adapterCode, /\[\w+ (emitOn\w+):/g)).map(
      emitter => `${adapterPath}: never calls ${emitter}`,
    ),
    ...findMissing(signatures.map(getSelector), swiftSelectors).map(
      selector => `${swiftPath}: does not declare @objc(${selector})`,
    ),
  ];
}

function checkModules() {
  const { name, ios } = JSON.parse(readText('package.json')).codegenConfig;
  const specHeader = generateSpecHeader(name);
  return Object.entries(ios.modulesProvider).flatMap(([moduleName, adapterName]) =>
    checkModule(specHeader, moduleName, adapterName),
  );
}

/** Returns `[fileReferenceId, path]` for each file under a group or file reference. */
function resolvePaths(objects, id, parentDirectory) {
  const group = objects.PBXGroup[id];
  const ownPath = (group ?? objects.PBXFileReference[id]).path ?? '';
  const resolvedPath = path.join(parentDirectory, ownPath.replaceAll('"', ''));
  if (!group) return [[id, resolvedPath]];
  return group.children.flatMap(child => resolvePaths(objects, child.value, resolvedPath));
}

function checkTarget() {
  const project = xcode.project(PROJECT_PATH).parseSync();
  const { objects } = project.hash.project;
  const { mainGroup } = project.getFirstProject().firstProject;
  const pathsById = new Map(resolvePaths(objects, mainGroup, 'ios'));
  const { buildPhases } = project.getFirstTarget().firstTarget;

  function checkBuildPhase(phaseName, expectedPaths) {
    const phases = objects[`PBX${phaseName}BuildPhase`];
    const actualPaths = buildPhases
      .flatMap(phase => phases[phase.value]?.files ?? [])
      .map(file => pathsById.get(objects.PBXBuildFile[file.value].fileRef));
    return [
      ...findMissing(expectedPaths, actualPaths).map(
        filePath => `${filePath}: is not in the target's ${phaseName} phase`,
      ),
      ...actualPaths
        .filter(filePath => !existsSync(filePath))
        .map(filePath => `${filePath}: is in the target's ${phaseName} phase, but does not exist`),
    ];
  }

  return [
    ...checkBuildPhase('Sources', listFiles(SOURCE_DIRECTORY, /\.(swift|mm?)$/)),
    ...checkBuildPhase('Resources', [
      ...listFiles(SOURCE_DIRECTORY, /\.(storyboard|xcassets|xcprivacy)$/),
      ...listFiles(FONT_DIRECTORY, /\.ttf$/),
    ]),
    ...findMissing(listFiles(SOURCE_DIRECTORY, /\.h$/), [...pathsById.values()]).map(
      filePath => `${filePath}: is not in the project`,
    ),
  ];
}

function checkFontRegistration() {
  const plistPath = path.join(SOURCE_DIRECTORY, 'Info.plist');
  const [fontList = ''] = findCaptures(readText(plistPath), /UIAppFonts<\/key>([^]*?)<\/array>/g);
  const fontNames = listFiles(FONT_DIRECTORY, /\.ttf$/).map(filePath => path.basename(filePath));
  return findMissing(fontNames, findCaptures(fontList, /<string>(.*?)</g)).map(
    fontName => `${plistPath}: UIAppFonts does not list ${fontName}`,
  );
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const errors = [
  ...checkSwiftSyntax(),
  ...checkModules(),
  ...checkTarget(),
  ...checkFontRegistration(),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The iOS project passes its syntax, spec and target checks.');
}
