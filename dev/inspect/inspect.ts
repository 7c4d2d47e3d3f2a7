import { parseArgs } from 'node:util';

import { resolveArgumentPath, runCommand } from '../read/command';
import { readContext } from './context';
import { inspectFile } from './inspectFile';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { context: { type: 'string' } },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1)
    throw new Error('Usage: npm run -s inspect -- FILE [--context NAME.json]');

  const context = await readContext(values.context && resolveArgumentPath(values.context));
  const shifts = await inspectFile(resolveArgumentPath(path), context, console.error);
  console.log(`[${shifts.map((shift) => `\n${JSON.stringify(shift)}`).join(',')}\n]`);
});
