// Checks, without the Android SDK, that the Kotlin modules match their TypeScript specs and that
// the manifest keeps the app offline and out of backups.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAIN_DIRECTORY = 'android/app/src/main';
const SCHEMA_CLI = 'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const SPECS_CLI = 'node_modules/react-native/scripts/generate-specs-cli.js';
const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double' };

/** Returns the sources under `directory` without their comments, so that none counts as code. */
function readSources(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter(file => file.endsWith(extension))
    .map(file => ({
      className: path.basename(file, extension),
      code: readFileSync(path.join(directory, file), 'utf8').replace(/\/\*[^]*?\*\/|\/\/.*/g, ''),
    }));
}

function generateJavaSpecs({ name, jsSrcsDir, android }) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chalkover-codegen-'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  try {
    execFileSync(process.execPath, [SCHEMA_CLI, '--platform=android', schemaPath, jsSrcsDir]);
    execFileSync(process.execPath, [
      SPECS_CLI,
      '--platform=android',
      '--libraryType=modules',
      `--libraryName=${name}`,
      `--javaPackageName=${android.javaPackageName}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
    ]);
    return readSources(outputDirectory, '.java');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns the abstract methods in Kotlin's notation, such as `setPreferredInput(String?)`. */
function getAbstractSignatures(javaCode) {
  return [...javaCode.matchAll(/abstract \S+ (\w+)\((.*)\);/g)].map(([, name, parameters]) => {
    const types = [...parameters.matchAll(/(@Nullable )?(\w+) \w+/g)].map(
      ([, nullable, type]) => `${KOTLIN_TYPES[type] ?? type}${nullable ? '?' : ''}`,
    );
    return `${name}(${types.join(', ')})`;
  });
}

function getOverrideSignatures(kotlinCode) {
  return [...kotlinCode.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(([, name, parameters]) => {
    const types = [...parameters.matchAll(/: (\w+\??)/g)].map(([, type]) => type);
    return `${name}(${types.join(', ')})`;
  });
}

function findModuleProblems(spec, kotlinSources, packageCode) {
  const subclassPattern = new RegExp(`:\\s+${spec.className}\\(`);
  const module = kotlinSources.find(({ code }) => subclassPattern.test(code));
  if (!module) return [`No Kotlin class extends ${spec.className}`];

  const problems = [];
  const overrides = getOverrideSignatures(module.code);
  for (const signature of getAbstractSignatures(spec.code)) {
    if (!overrides.includes(signature)) {
      problems.push(`${module.className} does not override ${signature}`);
    }
  }
  for (const [, emitter] of spec.code.matchAll(/void (emit\w+)\(/g)) {
    if (!module.code.includes(`${emitter}(`)) {
      problems.push(`${module.className} never calls ${emitter}`);
    }
  }
  const [factoryCode, moduleInfoCode = ''] = packageCode.split('fun getReactModuleInfoProvider');
  if (!factoryCode.includes(`${spec.className}.NAME -> ${module.className}(`)) {
    problems.push(`ChalkoverPackage.getModule does not create ${module.className}`);
  }
  if (!moduleInfoCode.includes(`${spec.className}.NAME`)) {
    problems.push(`ChalkoverPackage.getReactModuleInfoProvider omits ${spec.className}.NAME`);
  }
  return problems;
}

function findKotlinProblems(specs) {
  if (specs.length === 0) return ['Codegen generated no Java spec'];
  const sources = readSources(path.join(MAIN_DIRECTORY, 'java'), '.kt');
  const getCode = name => sources.find(({ className }) => className === name)?.code ?? '';
  const problems = specs.flatMap(spec =>
    findModuleProblems(spec, sources, getCode('ChalkoverPackage')),
  );
  if (!getCode('MainApplication').includes('add(ChalkoverPackage())')) {
    problems.push('MainApplication does not add ChalkoverPackage');
  }
  return problems;
}

function findManifestProblems() {
  const manifestPath = path.join(MAIN_DIRECTORY, 'AndroidManifest.xml');
  const manifest = readFileSync(manifestPath, 'utf8').replace(/<!--[^]*?-->/g, '');
  const internetTags = manifest.match(/<[^>]*"android\.permission\.INTERNET"[^>]*>/g) ?? [];
  const applicationTag = manifest.match(/<application[^>]*>/)?.[0] ?? '';

  const problems = [];
  if (internetTags.length !== 1 || !internetTags[0].includes('tools:node="remove"')) {
    problems.push(`${manifestPath} must list INTERNET once, with tools:node="remove"`);
  }
  for (const attribute of ['android:allowBackup="false"', 'android:dataExtractionRules=']) {
    if (!applicationTag.includes(attribute)) problems.push(`${manifestPath} lacks ${attribute}`);
  }
  return problems;
}

const specs = generateJavaSpecs(JSON.parse(readFileSync('package.json', 'utf8')).codegenConfig);
const problems = [...findKotlinProblems(specs), ...findManifestProblems()];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`The Android project matches ${specs.map(spec => spec.className).join(' and ')}.`);
}
