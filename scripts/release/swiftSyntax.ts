import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting an empty leaf.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (isMissingToken || node.kind() === 'ERROR') return [node];
  return node.children().flatMap(findErrorNodes);
}

/** Returns the line number, from 1, of each syntax error. */
export function findSwiftErrorLines(source: string): number[] {
  return findErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}
