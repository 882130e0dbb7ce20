import {packageJson} from './project.mjs';

export const neededNode = packageJson.engines.node.match(/[\d.]+/)[0];

export const nodeIsSupported =
  process.versions.node.localeCompare(neededNode, 'en', {numeric: true}) >= 0;
