import { expect, test } from 'vitest';

import { findChapterPaths, orderChapters } from '../../../companion/video/chapterNames';

test("chapters are sorted under both of GoPro's schemes, and other files keep their order", () => {
  expect(orderChapters(['GX020042.MP4', 'gx010042.mp4'])).toEqual({
    filePaths: ['gx010042.mp4', 'GX020042.MP4'],
    warnings: [],
  });
  expect(orderChapters(['GP010042.MP4', 'GOPR0042.MP4']).filePaths).toEqual(['GOPR0042.MP4', 'GP010042.MP4']);
  expect(orderChapters(['b.mp4', 'a.mp4']).filePaths).toEqual(['b.mp4', 'a.mp4']);
});

test('a missing chapter or another video is refused, since the gauges would be unsynchronized after it', () => {
  expect(() => orderChapters(['GX010042.MP4', 'GX030042.MP4'])).toThrow(
    'GX030042.MP4: this is chapter 3, expected chapter 2',
  );
  expect(() => orderChapters(['GX010042.MP4', 'GX020043.MP4'])).toThrow('not a chapter of the same video');
});

test('the adjacent chapters are found, but no proxy, other video or chapter after a gap', () => {
  const names = [
    'GL010042.LRV',
    'GX010042.THM',
    'GX010042.MP4',
    'GX010043.MP4',
    'GX020042.MP4',
    'GX030042.MP4',
    'GX050042.MP4',
  ];
  expect(findChapterPaths('GX020042.MP4', names)).toEqual(['GX010042.MP4', 'GX020042.MP4', 'GX030042.MP4']);
});
