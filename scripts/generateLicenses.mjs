// Writes the list that Settings shows. Run `npm run licenses` after changing a dependency.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_PATH = 'src/data/licenses.json';
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Native code and artwork that ship in the app but are not npm packages. */
const OTHER_COMPONENTS = [
  ['AndroidX, CameraX and Media3', 'Apache-2.0', 'The Android Open Source Project'],
  ['double-conversion', 'BSD-3-Clause', 'the V8 project authors'],
  ['fast_float', 'MIT', 'The fast_float authors'],
  ['Feather icons', 'MIT', 'Cole Bemis'],
  ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'],
  ['Folly', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['Fresco', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['glog', 'BSD-3-Clause', 'Google Inc.'],
  ['Hermes', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['Kotlin', 'Apache-2.0', 'JetBrains s.r.o. and Kotlin Programming Language contributors'],
  ['MMKV', 'BSD-3-Clause', 'THL A29 Limited, a Tencent company'],
  ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc.'],
  ['Skia', 'BSD-3-Clause', 'Google Inc.'],
];

const readText = filePath => readFileSync(filePath, 'utf8');
const readJson = filePath => JSON.parse(readText(filePath));

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function reflowText(text) {
  const paragraphs = text
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function buildStandardText(spdxId, copyrightHolder) {
  return `Copyright (c) ${copyrightHolder}\n\n${readText(`scripts/licenses/${spdxId}.txt`)}`;
}

/** The release bundle's source map names the packages that ship, without the build tools. */
function listBundledPackages(platform) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chalkover-licenses-'));
  const sourceMapPath = path.join(outputDirectory, 'bundle.map');
  try {
    execFileSync('npx', [
      ...'react-native bundle --entry-file index.js --dev false --minify false'.split(' '),
      ...['--platform', platform, '--sourcemap-output', sourceMapPath],
      ...['--bundle-output', path.join(outputDirectory, 'bundle.js')],
    ]);
    return readJson(sourceMapPath)
      .sections.flatMap(section => section.map.sources)
      .flatMap(source => source.match(PACKAGE_DIRECTORY)?.[0] ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function readPackageLicense(directory) {
  const { name, license: spdxId, author } = readJson(path.join(directory, 'package.json'));
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e(\.md|\.txt)?$/i.test(entry));
  if (fileName) return { name, spdxId, text: readText(path.join(directory, fileName)) };

  const authorName = (author?.name ?? author)?.replace(/\s*[<(].*/, '');
  return { name, spdxId, text: buildStandardText(spdxId, authorName || `the ${name} authors`) };
}

const packageDirectories = new Set([
  ...Object.keys(readJson('package.json').dependencies).map(name => `node_modules/${name}`),
  ...['android', 'ios'].flatMap(listBundledPackages),
]);
const licenses = [
  {
    name: 'Atkinson Hyperlegible Next',
    spdxId: 'OFL-1.1',
    text: readText('src/assets/fonts/OFL.txt'),
  },
  ...OTHER_COMPONENTS.map(([name, spdxId, holder]) => ({
    name,
    spdxId,
    text: buildStandardText(spdxId, holder),
  })),
  ...[...packageDirectories].map(readPackageLicense),
];

const getSortKey = ({ name }) => name.replace(/^@/, '');
const entries = [...new Map(licenses.map(license => [license.name, license])).values()]
  .map(license => ({ ...license, text: reflowText(license.text) }))
  .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second), 'en'));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries, null, 2)}\n`);
console.log(`Wrote ${entries.length} licences to ${OUTPUT_PATH}`);
