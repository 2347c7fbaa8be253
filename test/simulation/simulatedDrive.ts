import type { Random } from '../../dev/demo/random';
import type { CloudStorage } from '../../src/services/cloudStorage';

type Files = Map<string, Uint8Array>;

export interface DriveReplica extends CloudStorage {
  /** Exchanges each outstanding change with the server with the given probability. */
  transferFiles(probability: number): void;
}

/** iCloud as devices see it: each has a replica, and files cross in any order and at any time. */
export class SimulatedDrive {
  /** The probability that a read finds its file missing, half downloaded or failing. */
  readFaultRate = 0;
  changeCount = 0;
  private readonly serverFiles: Files = new Map();
  private readonly uploadHistory: [string, Uint8Array][] = [];

  constructor(private readonly random: Random) {}

  /** Delivers an earlier record file again under a new name, even one that was compacted away. */
  duplicateFile(): void {
    if (this.uploadHistory.length === 0) return;
    const [path, content] = this.random.pickItem(this.uploadHistory);
    this.serverFiles.set(path.replace(/[^/]+$/, `${this.random.nextUuid()}.json`), content);
  }

  createReplica(): DriveReplica {
    const files: Files = new Map();
    /** Paths that this device has written or deleted, and the server has not heard of. */
    const unsentPaths = new Set<string>();
    const changeFile = (path: string, content: Uint8Array | undefined): void => {
      setOrDelete(files, path, content);
      unsentPaths.add(path);
      this.changeCount += 1;
    };

    return {
      isSupported: true,
      getAccountId: async () => 'account-1',
      listFiles: async (directory) =>
        this.shuffleItems([...files.keys()].filter((path) => path.startsWith(directory))).map(
          (path) => ({ path, uploadState: unsentPaths.has(path) ? 'waiting' : 'uploaded' }),
        ),
      hasFile: async (path) => files.has(path),
      readFile: async (path) => this.readWithFaults(files.get(path)),
      writeFile: async (path, content) => changeFile(path, content),
      deletePath: async (path) => changeFile(path, undefined),
      transferFiles: (probability) => {
        for (const path of new Set([...files.keys(), ...this.serverFiles.keys(), ...unsentPaths])) {
          if (!this.random.nextBoolean(probability)) continue;
          if (unsentPaths.delete(path)) this.receiveFile(path, files.get(path));
          else setOrDelete(files, path, this.serverFiles.get(path));
        }
      },
    };
  }

  private receiveFile(path: string, content: Uint8Array | undefined): void {
    setOrDelete(this.serverFiles, path, content);
    if (content && path.endsWith('.json')) this.uploadHistory.push([path, content]);
  }

  private readWithFaults(content: Uint8Array | undefined): Uint8Array | null {
    if (!content || !this.random.nextBoolean(this.readFaultRate)) return content ?? null;
    const fault = this.random.pickItem(['missing', 'partial', 'error']);
    if (fault === 'error') throw new Error('Simulated read failure.');
    return fault === 'partial' ? content.subarray(0, content.length >> 1) : null;
  }

  private shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, key: this.random.nextFraction() }))
      .sort((first, second) => first.key - second.key)
      .map(({ item }) => item);
  }
}

function setOrDelete(files: Files, path: string, content: Uint8Array | undefined): void {
  if (content) files.set(path, content);
  else files.delete(path);
}
