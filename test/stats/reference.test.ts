import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const SCRIPT_PATH = join(__dirname, 'compareWithReference.ts');
const SEEDS = ['1', '2', '3', '4'];

// Jest's zone is fixed, so each zone runs in a child process. Lord Howe shifts by half an hour.
it.each(['Asia/Ho_Chi_Minh', 'America/New_York', 'Australia/Lord_Howe'])(
  'computes the same stats as the reference on random shops in %s',
  (timeZone) => {
    const comparedOrderCount = execFileSync(
      process.execPath,
      ['--import', 'tsx', SCRIPT_PATH, ...SEEDS],
      {
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
      },
    );
    expect(Number(comparedOrderCount)).toBeGreaterThan(1000);
  },
);
