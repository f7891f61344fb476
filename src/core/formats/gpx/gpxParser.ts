import EasySax from 'easysax';

import { createRowBuffer } from '../table/rowBuffer';
import { closeElement, createGpxContent, openElement, rejectXml, type GpxContent } from './gpxElements';

/** What is written to `sax` is read into `content`. */
export interface GpxParser {
  readonly sax: EasySax;
  content: GpxContent;
}

/** V8 discards a parser's optimized code with the parser, so a batch of files reuses one. */
let idleParser: GpxParser | undefined;

function createParser(content: GpxContent): GpxParser {
  const parser = { sax: new EasySax({ autoEntity: false }), content };
  parser.sax.on('startNode', (name, getAttributes) => openElement(parser.content, name, getAttributes));
  parser.sax.on('textNode', (text) => {
    const { content } = parser;
    content.elementText += content.pointDepth > 0 ? text : EasySax.entityDecode(text);
  });
  parser.sax.on('cdata', (text) => (parser.content.elementText += text));
  parser.sax.on('endNode', (name) => closeElement(parser.content, name));
  return parser;
}

/** The parser has read `startTags`. */
export function acquireParser(content: GpxContent, startTags: string): GpxParser {
  const parser = idleParser ?? createParser(content);
  idleParser = undefined;
  parser.content = content;
  parser.sax.on('error', (message) => rejectXml(content, message));
  parser.sax.write(startTags);
  return parser;
}

/** `parser` must have no open element. */
export function releaseParser(parser: GpxParser): void {
  parser.sax.on('error', null);
  parser.sax.end();
  parser.content = createGpxContent(createRowBuffer([], 0));
  idleParser = parser;
}
