// Exports the Android and iOS bundles, and fails if one holds back-office code
// or Android's is over its budget.
import {
  ANDROID_BUDGET_BYTES,
  BUNDLE_FORMAT,
  exportPhoneBundles,
  type PhoneBundle,
} from './phone-bundles';

const OFFICE_CODE = /src\/(components|hooks|services|locales\/\w+)\/office\//;
/** The stand-in that keeps the rest out. */
const OFFICE_STUB = /officeRoute\.native\.ts$/;
/** Without this in the list of sources, finding no office code would prove nothing. */
const PHONE_CODE = /src\/components\/ui\/Screen\.tsx$/;

function problemsOf({ platform, size, sources }: PhoneBundle): string[] {
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of ${BUNDLE_FORMAT}, ${sources.length} modules`,
  );
  const problems = sources
    .filter((source) => OFFICE_CODE.test(source) && !OFFICE_STUB.test(source))
    .map((source) => `holds back-office code: ${source}`);
  if (!sources.some((source) => PHONE_CODE.test(source)))
    problems.push("its source map does not list the app's own files");
  if (platform === 'android' && size > ANDROID_BUDGET_BYTES)
    problems.push(`is over its budget of ${ANDROID_BUDGET_BYTES / 1e6} MB`);
  return problems.map((problem) => `${platform}: ${problem}`);
}

const problems = exportPhoneBundles(['android', 'ios']).flatMap(problemsOf);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
