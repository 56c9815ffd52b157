/** The documented behavior of expo-file-system, on a map from URI to content. */
export const files = new Map();
export const directories = new Set();
export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join('/');
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (directories.has(this.uri) && !idempotent) {
      throw new Error(`${this.uri} already exists`);
    }
    directories.add(this.uri);
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn();

  get name() {
    return decodeURIComponent(this.uri).split('/').pop();
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri).length;
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) {
      throw new Error(`${this.uri} already exists`);
    }
    this.write('');
  }

  write(content) {
    files.set(this.uri, content);
  }

  delete() {
    if (!files.delete(this.uri)) {
      throw new Error(`${this.uri} does not exist`);
    }
  }

  async move(destination) {
    if (!directories.has(destination.uri.replace(/\/[^/]+$/, ''))) {
      throw new Error(`The directory of ${destination.uri} does not exist`);
    }
    const content = files.get(this.uri);
    this.delete();
    destination.write(content);
  }
}
