import {parseSync, traverse} from '@babel/core';
import {
  MISSING_GLOBALS,
  MISSING_METHODS,
  MISSING_ON_ITERATORS,
  MISSING_STATICS,
} from './hermesGaps.js';

const GLOBAL_OBJECTS = ['global', 'globalThis', 'window'];
const ITERATOR_SOURCES = ['entries', 'keys', 'values'];

const MISSING_NAMES = new Set([
  ...MISSING_GLOBALS,
  ...Object.entries(MISSING_STATICS).flatMap(([owner, names]) =>
    names.map(name => `${owner}.${name}`),
  ),
]);

const propertyName = member =>
  member?.computed ? member.property.value : member?.property?.name;

/** "Intl.Locale" for Intl.Locale or globalThis.Intl.Locale; undefined for anything local. */
function globalName(node, scope) {
  if (node.type === 'Identifier') {
    return scope.getBinding(node.name) ? undefined : node.name;
  }
  const owner = node.object && globalName(node.object, scope);
  return owner && memberName(owner, propertyName(node));
}

const memberName = (owner, name) =>
  GLOBAL_OBJECTS.includes(owner) ? name : `${owner}.${name}`;

// Object.keys(value) gives an array, and map.keys() an iterator.
function givesIterator(node) {
  const method = propertyName(node.callee);
  return (
    method === 'matchAll' ||
    (ITERATOR_SOURCES.includes(method) && node.arguments.length === 0)
  );
}

/** Each use of a built-in that the phone lacks, as [{line, feature}]. Syntax is left to hermesc. */
export function findHermesGaps(code) {
  const gaps = [];
  const report = (node, feature) =>
    gaps.push({line: node.loc.end.line, feature});
  const checkName = (node, name) =>
    MISSING_NAMES.has(name) && report(node, name);

  const ast = parseSync(code, {
    configFile: false,
    parserOpts: {plugins: ['jsx']},
  });
  traverse(ast, {
    ReferencedIdentifier({node, scope}) {
      checkName(node, globalName(node, scope));
    },
    'MemberExpression|OptionalMemberExpression'({node, scope}) {
      const name = propertyName(node);
      checkName(node, globalName(node, scope));
      if (MISSING_METHODS.includes(name)) {
        report(node, `.${name}()`);
      }
      if (MISSING_ON_ITERATORS.includes(name) && givesIterator(node.object)) {
        report(node, `.${name}() on an iterator`);
      }
    },
    VariableDeclarator({node, scope}) {
      const owner = node.init && globalName(node.init, scope);
      if (owner && node.id.type === 'ObjectPattern') {
        node.id.properties.forEach(part =>
          checkName(part, memberName(owner, part.key?.name)),
        );
      }
    },
  });
  return gaps;
}
