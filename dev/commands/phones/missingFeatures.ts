import { parseSync, traverse, types, type NodePath } from '@babel/core';
import { GLOBALS, MISSING_MEMBERS, MISSING_METHODS } from './engine';

export interface MissingFeature {
  name: string;
  line: number;
  column: number;
}

type Member = types.MemberExpression | types.OptionalMemberExpression;

const GLOBAL_OBJECTS = ['global', 'globalThis', 'window'];

/** The last name in `Intl` or `globalThis.Intl`. */
function nameOf(node: types.Node): string | undefined {
  if (
    types.isMemberExpression(node) ||
    types.isOptionalMemberExpression(node)
  ) {
    return node.computed ? undefined : nameOf(node.property);
  }
  return types.isIdentifier(node) ? node.name : undefined;
}

/** Reading a missing property is harmless. Calling it or reaching into it throws. */
const isReliedOn = ({ key, parent }: NodePath) =>
  (key === 'callee' || key === 'object') &&
  !('optional' in parent && parent.optional);

function missingMember(member: Member) {
  const [owner = '', name = ''] = [nameOf(member.object), nameOf(member)];
  if (MISSING_MEMBERS.has(`${owner}.${name}`)) {
    return `${owner}.${name}`;
  }
  // Libraries keep their own state on the global object under names like `__this`.
  const isMissingGlobal =
    GLOBAL_OBJECTS.includes(owner) &&
    /^[a-z]/i.test(name) &&
    !GLOBALS.has(name);
  return isMissingGlobal || MISSING_METHODS.has(name) ? name : undefined;
}

/** Every place in a script that would throw on a phone if it were reached. */
export function findMissingFeatures(code: string): MissingFeature[] {
  const found: MissingFeature[] = [];

  function report(name: string | undefined, { loc }: types.Node) {
    if (name && loc) {
      found.push({ name, line: loc.start.line, column: loc.start.column });
    }
  }

  function checkMember(path: NodePath<Member>) {
    if (isReliedOn(path)) {
      report(missingMember(path.node), path.node);
    }
  }

  const script = parseSync(code, { configFile: false, sourceType: 'script' });
  traverse(script!, {
    ReferencedIdentifier({ node, parent, scope }) {
      const isKnown = GLOBALS.has(node.name) || scope.getBinding(node.name);
      if (
        !isKnown &&
        !types.isUnaryExpression(parent, { operator: 'typeof' })
      ) {
        report(node.name, node);
      }
    },
    MemberExpression: checkMember,
    OptionalMemberExpression: checkMember,
  });
  return found;
}
