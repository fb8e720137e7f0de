import { argon2id, type IArgon2Options } from 'hash-wasm';

self.onmessage = ({ data }: MessageEvent<IArgon2Options>) => {
  argon2id({ ...data, outputType: 'binary' }).then((key) => self.postMessage(key), reportError);
};
