import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { type LicenseFile, parseLicenseFile } from './licenseFile';
import {
  type InstalledPackage,
  findPackageDirectory,
  listRuntimePackages,
} from './runtimePackages';

interface Licenses {
  packages: { name: string; license: string; copyright: string }[];
  /** License text by SPDX identifier. */
  texts: Record<string, string>;
}

interface LicenseNotice extends LicenseFile {
  name: string;
  license: string;
}

/** `@react-native-vector-icons/ionicons` includes the font without its license file. */
const IONICONS_NOTICE: LicenseNotice = {
  name: 'Ionicons',
  license: 'MIT',
  copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
  text: '',
};

function readInterNotice(projectRoot: string): LicenseNotice {
  const directory = findPackageDirectory('@expo-google-fonts/inter', projectRoot);
  const fileContent = readFileSync(path.join(directory, 'LICENSE_FONT'), 'utf8');
  return { name: 'Inter', license: 'OFL-1.1', ...parseLicenseFile(fileContent) };
}

function readLicenseFile(directory: string): LicenseFile {
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  return parseLicenseFile(fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '');
}

function readPackageNotice({ directory, manifest }: InstalledPackage): LicenseNotice {
  const { name, license, author } = manifest;
  if (!license) throw new Error(`package.json of "${name}" has no "license" field.`);
  // The @react-native packages are published without their repository's license file.
  const { copyright, text } = readLicenseFile(
    name.startsWith('@react-native/') ? findPackageDirectory('react-native', directory) : directory,
  );
  const authorName = typeof author === 'object' ? author.name : author;
  const fallbackCopyright = `Copyright (c) ${authorName || `the ${name} authors`}`;
  return { name, license, copyright: copyright || fallbackCopyright, text };
}

/** Selects the most frequent wording, since some packages add their own preamble or appendix. */
function selectLicenseText(license: string, notices: LicenseNotice[]): string {
  const texts = notices
    .filter((notice) => notice.license === license && notice.text !== '')
    .map((notice) => notice.text);
  const countOccurrences = (text: string): number => texts.filter((other) => other === text).length;
  const [text] = texts.toSorted((left, right) => countOccurrences(right) - countOccurrences(left));
  if (!text) throw new Error(`No installed package contains the text of license "${license}".`);
  return text;
}

export function collectLicenses(projectRoot: string): Licenses {
  const notices = [
    readInterNotice(projectRoot),
    IONICONS_NOTICE,
    ...listRuntimePackages(projectRoot).map(readPackageNotice),
  ];
  const noticesByName = new Map(notices.map((notice) => [notice.name, notice]));
  const licenseIds = [...new Set(notices.map((notice) => notice.license))].sort();
  return {
    packages: [...noticesByName.values()]
      .map(({ name, license, copyright }) => ({ name, license, copyright }))
      .sort((left, right) => left.name.localeCompare(right.name, 'en')),
    texts: Object.fromEntries(licenseIds.map((id) => [id, selectLicenseText(id, notices)])),
  };
}
