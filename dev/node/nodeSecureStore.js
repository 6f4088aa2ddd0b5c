// The secure store on Node's file system: one file per key in storeDirectory.
import fs from 'node:fs';
import path from 'node:path';
import createSecureStoreStandIn from '../secureStoreStandIn';

export default function createNodeSecureStore(storeDirectory) {
  const getFilePath = (key) => path.join(storeDirectory, `${key}.txt`);
  return createSecureStoreStandIn({
    readValue: (key) => (fs.existsSync(getFilePath(key)) ? fs.readFileSync(getFilePath(key), 'utf8') : null),
    writeValue(key, value) {
      fs.mkdirSync(storeDirectory, { recursive: true });
      fs.writeFileSync(getFilePath(key), value);
    },
    deleteValue: (key) => fs.rmSync(getFilePath(key), { force: true }),
  });
}
