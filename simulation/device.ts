const keychainFileName = 'keychain';

/** The storage and keychain of one phone, which outlive each process of its app. */
export class Device {
  /** While true, `set` throws, except in the keychain, which the system manages. */
  isFull = false;
  /** The app is killed in place of the write that follows this many more. */
  writesUntilKill = Infinity;
  private readonly filesByName = new Map<string, Map<string, string>>();

  /** The part of the platform that a new process gets. A killed process writes nothing more. */
  startProcess() {
    const appProcess = {
      isKilled: false,
      openStorage: async name => this.openFile(name, appProcess),
      keychain: {
        getSecret: async name => keychainFile.getString(name) ?? null,
        setSecret: async (name, secret) => keychainFile.set(name, secret),
        deleteSecret: async name => keychainFile.remove(name),
      },
    };
    const keychainFile = this.openFile(keychainFileName, appProcess);
    return appProcess;
  }

  private openFile(name, appProcess) {
    const values = this.filesByName.get(name) ?? new Map();
    this.filesByName.set(name, values);
    const runWrite = write => {
      if (!appProcess.isKilled && this.writesUntilKill-- === 0) {
        appProcess.isKilled = true;
        this.writesUntilKill = Infinity;
      }
      if (!appProcess.isKilled) {
        write();
      }
    };
    return {
      getString: key => values.get(key),
      getAllKeys: () => [...values.keys()],
      set: (key, value) => {
        if (this.isFull && name !== keychainFileName) {
          throw new Error('No space left on device');
        }
        runWrite(() => values.set(key, value));
      },
      remove: key => runWrite(() => values.delete(key)),
      clearAll: () => runWrite(() => values.clear()),
    };
  }
}
