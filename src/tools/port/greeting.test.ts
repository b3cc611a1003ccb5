import { describe, expect, it } from 'vitest';
import { decodeGreeting } from './greeting';

describe('decodeGreeting', () => {
  it.each([
    ['a line of text', 'SSH-2.0-Example\r\n', 'SSH-2.0-Example'],
    ['several lines', '220-Welcome\r\n220 Ready\r\n', '220-Welcome 220 Ready'],
    ['a binary handshake', 'J\0\0\0\n10.11.6-MariaDB\0\x01\xff', '10.11.6-MariaDB'],
    ['Telnet negotiation without text', '\xff\xfd\x18\xff\xfd ', null],
    ['a terminal escape', '\x1b[2Jlogin:', '[2Jlogin:'],
  ])('reads %s', (_name, latin1Text, expected) => {
    expect(decodeGreeting(Buffer.from(latin1Text, 'latin1'))).toBe(expected);
  });

  it('truncates a long greeting', () => {
    expect(decodeGreeting(Buffer.alloc(512, 'a'))).toHaveLength(160);
  });
});
