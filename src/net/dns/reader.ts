import { decodeLabel, MAX_LABEL_BYTES, MAX_NAME_BYTES, ROOT_NAME } from './name';

const POINTER_TAG = 0xc0;
/** A name has at most 127 labels, so a longer chain of compression pointers is a loop. */
const MAX_POINTER_COUNT = 127;

/** A cursor over one range of a DNS message. A read past the range throws a RangeError. */
export class MessageReader {
  readonly message: Uint8Array;
  readonly endOffset: number;
  offset: number;

  constructor(message: Uint8Array, offset = 0, endOffset = message.length) {
    this.message = message;
    this.offset = offset;
    this.endOffset = endOffset;
  }

  get remainingByteCount(): number {
    return this.endOffset - this.offset;
  }

  readBytes(byteCount: number): Uint8Array {
    if (byteCount > this.remainingByteCount) {
      throw new RangeError(`byteCount=${byteCount} at offset=${this.offset} is out of range`);
    }
    this.offset += byteCount;
    return this.message.subarray(this.offset - byteCount, this.offset);
  }

  readRemainingBytes(): Uint8Array {
    return this.readBytes(this.remainingByteCount);
  }

  /** Consumes `byteCount` bytes and returns a reader that is limited to them. */
  readRange(byteCount: number): MessageReader {
    this.readBytes(byteCount);
    return new MessageReader(this.message, this.offset - byteCount, this.offset);
  }

  /** Calls `readItem`, which must consume at least one byte, until the range is used up. */
  readList<Item>(readItem: () => Item): Item[] {
    const items: Item[] = [];
    while (this.remainingByteCount > 0) items.push(readItem());
    return items;
  }

  readUint8(): number {
    const byte = this.message[this.offset];
    if (byte === undefined || this.offset >= this.endOffset) {
      throw new RangeError(`offset=${this.offset} is out of range`);
    }
    this.offset += 1;
    return byte;
  }

  readUint16(): number {
    return this.readUint8() * 0x100 + this.readUint8();
  }

  readUint32(): number {
    return this.readUint16() * 0x10000 + this.readUint16();
  }

  readCharacterString(): Uint8Array {
    return this.readBytes(this.readUint8());
  }

  /** Moves past a name without following its compression pointer, which may be invalid. */
  skipName(): void {
    for (let length = this.readUint8(); length > 0; length = this.readUint8()) {
      if (length >= POINTER_TAG) {
        this.readUint8();
        return;
      }
      this.readLabel(length);
    }
  }

  /** dns-packet's own name decoder cannot tell a dot inside a label from a separator. */
  readName(): string {
    const cursor = new MessageReader(this.message, this.offset);
    this.skipName();
    const labels: string[] = [];
    let byteCount = 1;
    let pointerCount = 0;
    for (let length = cursor.readUint8(); length > 0; length = cursor.readUint8()) {
      if (length >= POINTER_TAG) {
        cursor.offset = (length - POINTER_TAG) * 0x100 + cursor.readUint8();
        pointerCount += 1;
      } else {
        labels.push(decodeLabel(cursor.readLabel(length)));
        byteCount += length + 1;
      }
      if (pointerCount > MAX_POINTER_COUNT || byteCount > MAX_NAME_BYTES) {
        throw new RangeError(`Name has byteCount=${byteCount} and pointerCount=${pointerCount}`);
      }
    }
    return labels.join('.') || ROOT_NAME;
  }

  private readLabel(length: number): Uint8Array {
    if (length > MAX_LABEL_BYTES) throw new RangeError(`Label has the reserved length=${length}`);
    return this.readBytes(length);
  }
}
