import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {startServers} from './startServers';
import {prepareSyntheticMapDirectory} from './syntheticMapDirectory';

/** Runs a command while the emulators and the preview serve the synthetic region. */
async function runWithServers([
  command,
  ...commandArguments
]: string[]): Promise<number> {
  const serverOutput: Buffer[] = [];
  const stopServers = await startServers({
    mapDirectory: await prepareSyntheticMapDirectory(),
    includeFirestore: true,
    onOutput: chunk => serverOutput.push(chunk),
  }).catch(error => {
    process.stderr.write(Buffer.concat(serverOutput));
    throw error;
  });
  try {
    const [exitCode] = await once(
      spawn(command, commandArguments, {stdio: 'inherit'}),
      'exit',
    );
    return exitCode ?? 1;
  } finally {
    await stopServers();
  }
}

void runWithServers(process.argv.slice(2)).then(exitCode =>
  process.exit(exitCode),
);
