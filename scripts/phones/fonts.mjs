import {readdirSync} from 'node:fs';
import {appGradle, infoPlist, xcodeProject} from './native-files.mjs';
import {inProject} from './project.mjs';

const APP_FONTS = 'src/assets/fonts';
// This package's own Gradle file and podspec copy its font into the app.
const ICON_FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const fontsIn = folder =>
  readdirSync(inProject(folder)).filter(name => /\.[ot]tf$/.test(name));

export function checkFonts() {
  const appFonts = fontsIn(APP_FONTS);
  const fonts = [...appFonts, ...fontsIn(ICON_FONTS)];
  const registered = infoPlist().UIAppFonts ?? [];
  const xcode = xcodeProject();
  const problems = [
    ...fonts
      .filter(font => !registered.includes(font))
      .map(font => `${font} is not in UIAppFonts.`),
    ...registered
      .filter(font => !fonts.includes(font))
      .map(font => `UIAppFonts names ${font}, which does not exist.`),
    ...appFonts
      .filter(font => !xcode.includes(`/* ${font} in Resources */,`))
      .map(font => `${font} is not among the Xcode target's resources.`),
  ];
  if (!xcode.includes(`path = ../${APP_FONTS};`)) {
    problems.push(`The Xcode project has no group at ${APP_FONTS}.`);
  }
  if (!appGradle().includes('assets.srcDirs += "../../src/assets"')) {
    problems.push("src/assets is not among Android's asset folders.");
  }
  return problems;
}
