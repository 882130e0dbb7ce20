import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {inProject, PLATFORMS, root} from './project.mjs';

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 120_000;

async function freePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

function startMetro(port) {
  const child = spawn(
    process.execPath,
    [
      `--import=${new URL('metro-offline.mjs', import.meta.url)}`,
      inProject('scripts/start.mjs'),
      `--host=${HOST}`,
      `--port=${port}`,
      '--no-interactive',
    ],
    {cwd: root},
  );
  const metro = {
    url: `http://${HOST}:${port}`,
    output: '',
    running: true,
    stop() {
      child.kill();
      return closed;
    },
  };
  const closed = once(child, 'close').then(() => (metro.running = false));
  child.stdout.on('data', text => (metro.output += text));
  child.stderr.on('data', text => (metro.output += text));
  return metro;
}

async function becomesReady(metro) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (metro.running && Date.now() < deadline) {
    const response = await fetch(`${metro.url}/status`).catch(() => null);
    if (response?.ok) return true;
    await sleep(250);
  }
  return false;
}

async function bundleProblems(metro, platform) {
  const response = await fetch(
    `${metro.url}/index.bundle?platform=${platform}&dev=true`,
  );
  const body = await response.text();
  return response.ok
    ? []
    : [`${platform}: Metro answered ${response.status}. ${body.slice(0, 600)}`];
}

export async function checkMetro() {
  const metro = startMetro(await freePort());
  try {
    if (!(await becomesReady(metro))) {
      return [`Metro did not start.\n${metro.output}`];
    }
    const problems = [];
    for (const platform of PLATFORMS) {
      problems.push(...(await bundleProblems(metro, platform)));
    }
    return problems;
  } finally {
    await metro.stop();
  }
}
