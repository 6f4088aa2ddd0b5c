// expo-file-system on Node's file system, with the failures that the native module has.
const fs = require('node:fs');
const path = require('node:path');
const { fileURLToPath } = require('node:url');

// The package's own URI handling, which it does not export.
const { PathUtilities } = require(path.join(require.resolve('expo-file-system/package.json'), '../src/pathUtilities'));

// `content://provider/<path>` stands for the file at that path.
const CONTENT_PREFIX = 'content://provider';

class FileSystemEntry {
  constructor(...segments) {
    this.uri = PathUtilities.join(...segments).replace(/\/?$/, this instanceof Directory ? '/' : '');
  }

  get name() {
    return PathUtilities.basename(this.uri);
  }

  get filePath() {
    return fileURLToPath(this.uri.replace(CONTENT_PREFIX, 'file://'));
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
    return new Directory(PathUtilities.dirname(this.uri));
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

  async copy(target) {
    const targetFile = target instanceof Directory ? new File(target, this.name) : target;
    if (targetFile.exists) throw new Error('Destination already exists');
    await fs.promises.copyFile(this.filePath, targetFile.filePath);
  }

  async move(target) {
    await this.copy(target);
    this.delete();
    this.uri = target.uri;
  }

  // As on iOS, opening a missing file throws in every mode.
  // A handle on a `content://` URI is unreliable, so it throws too.
  open(mode) {
    const descriptor = fs.openSync(fileURLToPath(this.uri), mode === 'r' ? 'r' : 'r+');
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
