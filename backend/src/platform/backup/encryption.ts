import { Decrypter, Encrypter } from "age-encryption";
import { createReadStream } from "node:fs";
import { open, readFile } from "node:fs/promises";
import { Readable } from "node:stream";
import { StartupError } from "../config/startupError";

const AGE_MARK = "age-encryption.org/v1\n";

type Bytes = AsyncIterable<Uint8Array>;

const asWebStream = (bytes: Bytes) =>
  Readable.toWeb(Readable.from(bytes)) as ReadableStream<Uint8Array>;

/** A step of a pipeline that encrypts to age's public keys. With none, it passes the bytes on. */
export function encryptingTo(recipients: string[]) {
  const encrypter = new Encrypter();
  try {
    for (const recipient of recipients) encrypter.addRecipient(recipient);
  } catch {
    throw new StartupError(
      "BACKUP_RECIPIENTS must hold public keys as age-keygen prints them, which start with age1.",
    );
  }
  return async function* (bytes: Bytes): Bytes {
    yield* recipients.length > 0
      ? await encrypter.encrypt(asWebStream(bytes))
      : bytes;
  };
}

async function isEncrypted(file: string): Promise<boolean> {
  const handle = await open(file);
  const { buffer } = await handle
    .read(Buffer.alloc(AGE_MARK.length))
    .finally(() => handle.close());
  return buffer.toString() === AGE_MARK;
}

/** The file's bytes, decrypted with a key file from age-keygen if they need it. */
export async function* plainBytes(file: string, keyFile?: string): Bytes {
  if (!(await isEncrypted(file))) return yield* createReadStream(file);
  if (!keyFile)
    throw new StartupError(
      `${file} is encrypted. Set BACKUP_KEY_FILE to the file that holds its private key. Nothing was changed.`,
    );
  const keys = (await readFile(keyFile, "utf8")).match(/^AGE-SECRET-KEY-\S+/gm);
  const decrypter = new Decrypter();
  let plain: Bytes;
  try {
    for (const key of keys ?? []) decrypter.addIdentity(key);
    plain = await decrypter.decrypt(asWebStream(createReadStream(file)));
  } catch {
    throw new StartupError(
      `No key in ${keyFile} opens ${file}, or its start is damaged. Nothing was changed.`,
    );
  }
  yield* plain;
}
