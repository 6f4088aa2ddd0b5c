// expo-file-system on Node's file system, with the failures that the native module has.
const fs = require('node:fs');
const { fileURLToPath } = require('node:url');

class FileSystemEntry {
  constructor(...segments) {
    this.uri = segments.map((segment) => (segment.uri ?? segment).replace(/\/$/, '')).join('/');
  }

  get filePath() {
    return fileURLToPath(this.uri);
  }

  get exists() {
    return fs.existsSync(this.filePath);
  }

  delete() {
    fs.rmSync(this.filePath, { recursive: this instanceof Directory });
  }
}

class Directory extends FileSystemEntry {
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    fs.mkdirSync(this.filePath, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.filePath).map((fileName) => new File(this, fileName));
  }
}

class File extends FileSystemEntry {
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get size() {
    return this.exists ? fs.statSync(this.filePath).size : 0;
  }

  get lastModified() {
    return fs.statSync(this.filePath).mtimeMs;
  }

  create({ overwrite } = {}) {
    fs.writeFileSync(this.filePath, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content) {
    fs.writeFileSync(this.filePath, content);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.filePath));
  }

  async base64() {
    return fs.readFileSync(this.filePath, 'base64');
  }

  copy(target) {
    const targetFile = target instanceof Directory ? new File(target, this.uri.split('/').at(-1)) : target;
    return fs.promises.copyFile(this.filePath, targetFile.filePath, fs.constants.COPYFILE_EXCL);
  }

  async move(target) {
    await this.copy(target);
    this.delete();
    this.uri = target.uri;
  }

  // As on iOS, opening a missing file throws in every mode.
  open(mode) {
    const descriptor = fs.openSync(this.filePath, mode === 'r' ? 'r' : 'r+');
    return {
      size: this.size,
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

// A test assigns Paths.document and Paths.cache.
const Paths = {
  availableDiskSpace: null,
  info(uri) {
    const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
    return { exists: Boolean(stats), isDirectory: stats?.isDirectory() ?? null };
  },
};

module.exports = { Directory, File, FileMode: { ReadOnly: 'r', WriteOnly: 'w' }, Paths };
