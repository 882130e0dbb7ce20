import {
  androidManifest,
  appDelegate,
  applicationResource,
} from './native-files.mjs';

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function extractionProblems(section) {
  const rules = applicationResource('android:dataExtractionRules');
  const excluded = (rules['data-extraction-rules']?.[section]?.exclude ?? [])
    .filter(({path = '.'}) => path === '.')
    .map(({domain}) => domain);
  const missing = DOMAINS.filter(domain => !excluded.includes(domain));
  return missing.length > 0
    ? [`Android 12's ${section} does not exclude: ${missing.join(', ')}.`]
    : [];
}

export function checkBackup() {
  const problems = ['cloud-backup', 'device-transfer'].flatMap(
    extractionProblems,
  );
  const {application} = androidManifest();
  const release = androidManifest('release').application;
  if ({...application, ...release}['android:allowBackup'] !== 'false') {
    problems.push('android:allowBackup is not "false".');
  }
  const swift = appDelegate();
  if (
    !/^\s*excludeDataFromBackup\(\)$/m.test(swift) ||
    !swift.includes('isExcludedFromBackup = true')
  ) {
    problems.push('AppDelegate does not exclude the data from iCloud backup.');
  }
  return problems;
}
