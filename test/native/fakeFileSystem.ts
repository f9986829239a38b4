/** An in-memory react-native-fs. It rejects wherever the library does on either platform. */
export const CachesDirectoryPath = '/app/cache';
export const DocumentDirectoryPath = '/app/documents';
export const TemporaryDirectoryPath = '/app/tmp';

/** Contents by path or `content://` URI. */
export const storedFiles = new Map<string, Buffer>();
const directories = new Set<string>();

export function resetFileSystem() {
  storedFiles.clear();
  directories.clear();
  jest.clearAllMocks();
}

export function listPaths(directory: string) {
  return [...storedFiles.keys()].filter(path => path.startsWith(`${directory}/`));
}

function getContent(path: string) {
  const content = storedFiles.get(path);
  if (!content) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return content;
}

function createFile(path: string, content: Buffer) {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  storedFiles.set(path, content);
}

export const exists = jest.fn(
  async (path: string) =>
    storedFiles.has(path) || directories.has(path) || listPaths(path).length > 0,
);

export const mkdir = jest.fn(async (path: string) => {
  directories.add(path);
});

export const unlink = jest.fn(async (path: string) => {
  if (!(await exists(path))) {
    throw new Error('File does not exist');
  }
  [path, ...listPaths(path)].forEach(filePath => storedFiles.delete(filePath));
  directories.delete(path);
});

export const readDir = jest.fn(async (directory: string) =>
  listPaths(directory).map(path => ({path, name: path.slice(directory.length + 1)})),
);

export const stat = jest.fn(async (path: string) => ({path, size: getContent(path).length}));

export const readFile = jest.fn(async (path: string, encoding: BufferEncoding) =>
  getContent(path).toString(encoding),
);

export const read = jest.fn(
  async (path: string, length: number, position: number, encoding: BufferEncoding) => {
    const content = getContent(path);
    if (position >= content.length) {
      throw new Error('length=-1');
    }
    return content.subarray(position, position + length).toString(encoding);
  },
);

export const writeFile = jest.fn(async (path: string, content: string, encoding: BufferEncoding) =>
  createFile(path, Buffer.from(content, encoding)),
);

export const copyFile = jest.fn(async (sourcePath: string, destinationPath: string) => {
  if (storedFiles.has(destinationPath)) {
    throw new Error('An item with the same name already exists.');
  }
  createFile(destinationPath, getContent(sourcePath));
});

export const moveFile = jest.fn(async (sourcePath: string, destinationPath: string) => {
  await copyFile(sourcePath, destinationPath);
  storedFiles.delete(sourcePath);
});
