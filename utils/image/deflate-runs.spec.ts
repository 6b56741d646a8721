import { inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { deflateRuns } from '@/utils/image/deflate-runs';

/** `inflateSync` also verifies the header and the checksum. */
async function expectRoundTrip(input: Buffer) {
  expect(inflateSync(await deflateRuns(input)).equals(input)).toBe(true);
}

it('encodes a run of each length from 0 to 600', async () => {
  for (let length = 0; length <= 600; length++) await expectRoundTrip(Buffer.alloc(length, 255));
});

it('encodes each byte value', async () => {
  await expectRoundTrip(Buffer.from(Array.from({ length: 256 }, (_, byte) => byte)));
});

it('has room for input that has only 9-bit literals', async () => {
  for (let length = 5000; length < 5008; length++) {
    await expectRoundTrip(Buffer.alloc(length, Buffer.of(254, 255)));
  }
});

it('encodes any sequence of runs', async () => {
  const runArbitrary = fc.tuple(fc.oneof(fc.nat(5), fc.nat(3000)), fc.nat(255));

  await fc.assert(
    fc.asyncProperty(fc.array(runArbitrary, { maxLength: 30 }), (runs) =>
      expectRoundTrip(Buffer.concat(runs.map(([length, byte]) => Buffer.alloc(length, byte)))),
    ),
    { seed: 1 },
  );
});

it('compresses 100,000 equal bytes to under 1,500', async () => {
  expect((await deflateRuns(new Uint8Array(100_000))).length).toBeLessThan(1500);
});
