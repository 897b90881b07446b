import {createCipheriv, createHash} from 'node:crypto';
import {sleep} from './clock';

export const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

/** Bytes with no pattern, the same for the same seed. */
export function noise(size, seed = '') {
  const key = createHash('sha256').update(seed).digest();
  return createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(
    Buffer.alloc(size),
  );
}

export function aFile(name = 'a.pdf', size = 1000) {
  return {
    name,
    mimeType: 'application/pdf',
    bytes: noise(size, `${name}${size}`),
  };
}

/** Runs `before` ahead of each call of one of the store's methods. */
export function intercept(files, method, before) {
  const original = files[method].bind(files);
  return jest.spyOn(files, method).mockImplementation(async (...args) => {
    await before(...args);
    return original(...args);
  });
}

export function slowDownReads(files, msPerRead) {
  const open = files.open.bind(files);
  jest.spyOn(files, 'open').mockImplementation(async path => {
    const {size, read} = await open(path);
    return {
      size,
      read: (offset, length) =>
        sleep(msPerRead).then(() => read(offset, length)),
    };
  });
}
