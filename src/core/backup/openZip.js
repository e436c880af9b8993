import { Inflate, strFromU8, ZipPassThrough } from "fflate";
import { BackupError } from "./BackupError.js";

// fflate's readers do not fit a backup. unzipSync needs the whole file in memory, and the streaming Unzip ends an
// entry at the first ZIP signature in its data, which a large set of JPEGs contains by chance. Neither checks CRCs.

const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  size: 46,
  method: 10,
  crc: 16,
  storedSize: 20,
  originalSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localOffset: 42,
};
const END_RECORD = { signature: 0x06054b50, size: 22, directorySize: 12, directoryOffset: 16 };

const STORED_METHOD = 0;
const MAX_ENTRY_SIZE_BYTES = 32e6;
const INFLATE_CHUNK_SIZE_BYTES = 4096;

/**
 * Reads the central directory of `source`, which is {sizeBytes, readBytes(offset, length)}.
 * Resolves to {hasEntry(path), readEntry(path)}. Entry paths are only ever looked up, never used as file paths.
 */
export async function openZip(source) {
  async function readRange(offset, length) {
    if (offset < 0 || offset + length > source.sizeBytes || length > MAX_ENTRY_SIZE_BYTES) {
      throw new BackupError("corrupt", `Cannot read ${length} bytes at offset ${offset} of ${source.sizeBytes}`);
    }
    return source.readBytes(offset, length);
  }

  const entries = await readDirectory(readRange, source.sizeBytes);

  async function readEntry(path) {
    const entry = entries.get(path);
    if (!entry) throw new BackupError("corrupt", `Entry is missing: ${path}`);
    if (entry.originalSize > MAX_ENTRY_SIZE_BYTES) {
      throw new BackupError("tooLarge", `${path} exceeds ${MAX_ENTRY_SIZE_BYTES} bytes`);
    }

    const header = createView(await readRange(entry.localOffset, LOCAL_HEADER.size));
    const headerSize =
      LOCAL_HEADER.size +
      header.getUint16(LOCAL_HEADER.nameLength, true) +
      header.getUint16(LOCAL_HEADER.extraLength, true);
    const storedBytes = await readRange(entry.localOffset + headerSize, entry.storedSize);
    const bytes = entry.method === STORED_METHOD ? storedBytes : inflateEntry(storedBytes, entry.originalSize);
    if (computeCrc32(bytes) !== entry.crc) throw new BackupError("corrupt", `CRC-32 mismatch in ${path}`);
    return bytes;
  }

  return { hasEntry: (path) => entries.has(path), readEntry };
}

async function readDirectory(readRange, sizeBytes) {
  const isZip =
    sizeBytes >= END_RECORD.size && createView(await readRange(0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
  if (!isZip) throw new BackupError("foreign", "File does not start with a ZIP local header");
  const endRecord = createView(await readRange(sizeBytes - END_RECORD.size, END_RECORD.size));
  if (endRecord.getUint32(0, true) !== END_RECORD.signature) {
    throw new BackupError("truncated", "File does not end with a ZIP end-of-central-directory record");
  }

  const bytes = await readRange(
    endRecord.getUint32(END_RECORD.directoryOffset, true),
    endRecord.getUint32(END_RECORD.directorySize, true),
  );
  const entries = new Map();
  for (let offset = 0; offset + DIRECTORY_HEADER.size <= bytes.length;) {
    const entry = parseDirectoryEntry(bytes.subarray(offset));
    entries.set(entry.path, entry);
    offset += entry.headerSize;
  }
  return entries;
}

function parseDirectoryEntry(bytes) {
  const view = createView(bytes);
  const readUint16 = (field) => view.getUint16(DIRECTORY_HEADER[field], true);
  const readUint32 = (field) => view.getUint32(DIRECTORY_HEADER[field], true);
  const nameEnd = DIRECTORY_HEADER.size + readUint16("nameLength");
  return {
    path: strFromU8(bytes.subarray(DIRECTORY_HEADER.size, nameEnd), true),
    headerSize: nameEnd + readUint16("extraLength") + readUint16("commentLength"),
    method: readUint16("method"),
    crc: readUint32("crc"),
    storedSize: readUint32("storedSize"),
    originalSize: readUint32("originalSize"),
    localOffset: readUint32("localOffset"),
  };
}

/** Inflates in small chunks into a buffer of the declared size, so that an entry that expands further fails early. */
function inflateEntry(storedBytes, originalSize) {
  const bytes = new Uint8Array(originalSize);
  let byteCount = 0;
  const inflate = new Inflate((chunk) => {
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < storedBytes.length; offset += INFLATE_CHUNK_SIZE_BYTES) {
      const endOffset = offset + INFLATE_CHUNK_SIZE_BYTES;
      inflate.push(storedBytes.subarray(offset, endOffset), endOffset >= storedBytes.length);
    }
  } catch (cause) {
    throw new BackupError("corrupt", `Entry does not inflate to ${originalSize} bytes`, { cause });
  }
  return bytes;
}

/** fflate exposes its CRC-32 only as a property of a ZIP input stream. */
function computeCrc32(bytes) {
  const stream = new ZipPassThrough("");
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
