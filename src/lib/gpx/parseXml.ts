import {TextDecoder} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer/sniffer';
import range from 'lodash/range';
import {parse, type TNode} from 'txml/txml';
import {mapInChunks} from '../async/mapInChunks';

// txml accepts truncated input, and rewinds without end at an unclosed <script> or <style>.
// The comment stops that search, and the element ends up at the top level only if all others closed.
const SENTINEL_TAG_NAME = 'endOfDocument';
const SENTINEL = `<!--</script></style>--><${SENTINEL_TAG_NAME}/>`;

const DECODE_CHUNK_BYTES = 32_768;

/** The text of an XML document, in chunks that may end anywhere in its markup. */
export function decodeXml(bytes: Uint8Array): Promise<string[]> {
  const decoder = new TextDecoder(
    getEncoding(bytes, {defaultEncoding: 'utf-8'}),
  );
  return mapInChunks(range(0, bytes.length, DECODE_CHUNK_BYTES), start => {
    const end = start + DECODE_CHUNK_BYTES;
    return decoder.decode(bytes.subarray(start, end), {
      stream: end < bytes.length,
    });
  });
}

/**
 * Parses a complete XML document into a node whose children are the top-level nodes.
 * Text stays undecoded, because decoding every number adds a third to the time.
 */
export function parseXml(text: string): TNode {
  const children = parse(text + SENTINEL, {selfClosingTags: []});
  const lastNode = children.pop();
  if (typeof lastNode !== 'object' || lastNode.tagName !== SENTINEL_TAG_NAME) {
    throw new SyntaxError('The XML document has unbalanced tags');
  }
  return {tagName: '', attributes: {}, children};
}

export function findChildren(parent: TNode, tagName: string): TNode[] {
  return parent.children.filter(
    (child): child is TNode =>
      typeof child !== 'string' && child.tagName === tagName,
  );
}

function findChild(parent: TNode, tagName: string): TNode | undefined {
  return parent.children.find(
    (child): child is TNode =>
      typeof child !== 'string' && child.tagName === tagName,
  );
}

/** The undecoded value of the first child named `tagName`, for numbers; empty if there is none. */
export function getChildValue(parent: TNode, tagName: string): string {
  const value = findChild(parent, tagName)?.children[0];
  return typeof value === 'string' ? value : '';
}

/** The text of the first child named `tagName`. Only character references and the five predefined entities are decoded. */
export function getChildText(parent: TNode, tagName: string): string {
  const text = (findChild(parent, tagName)?.children ?? [])
    .filter(node => typeof node === 'string')
    .join(' ');
  // A CDATA section can hold `<`, which must not start a tag.
  return parse(text.replace(/</g, '&lt;'), {decodeEntities: true}).join('');
}
