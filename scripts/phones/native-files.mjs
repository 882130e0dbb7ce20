import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';
import {read} from './project.mjs';

const LISTS = [
  'uses-permission',
  'uses-permission-sdk-23',
  'locale',
  'exclude',
];
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => LISTS.includes(name),
});
const withoutComments = source => source.replace(/^\s*\/\/.*$/gm, '');

export const readXml = path => parser.parse(read(path));

export const androidManifest = (variant = 'main') =>
  readXml(`android/app/src/${variant}/AndroidManifest.xml`).manifest;

/** The XML resource that an attribute of <application> names, or {}. */
export function applicationResource(attribute) {
  const reference = androidManifest().application[attribute];
  return reference
    ? readXml(`android/app/src/main/res/${reference.slice(1)}.xml`)
    : {};
}

export const appGradle = () =>
  withoutComments(read('android/app/build.gradle'));
export const infoPlist = () => plist.parse(read('ios/McEvents/Info.plist'));
export const appDelegate = () =>
  withoutComments(read('ios/McEvents/AppDelegate.swift'));
export const xcodeProject = () =>
  read('ios/McEvents.xcodeproj/project.pbxproj');
