import { analyzeFiles } from './analysis/analyzeFiles';
import { parseAnalyzeOptions } from './analysis/analyzeOptions';

async function runCommand(): Promise<void> {
  const report = await analyzeFiles(parseAnalyzeOptions(process.argv.slice(2)));
  console.log(JSON.stringify(report));
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
