// Runs `cargo test` with this script's arguments, away from the data of `npm run dev`.
import { spawnCargo } from './cargo';
import { createTemporaryDatabase } from './database';
import { runScript, waitForExit } from './processes';

runScript(async (signal) => {
  const database = await createTemporaryDatabase();
  try {
    const cargo = await spawnCargo('test', process.argv.slice(2), {
      environment: { DATABASE_URL: database.url },
      signal,
    });
    cargo.stdout.pipe(process.stdout);
    return await waitForExit(cargo);
  } finally {
    await database.drop();
  }
});
