import {
  AST_NODE_TYPES as Kind,
  ESLintUtils,
  type TSESTree,
} from "@typescript-eslint/utils";
import ts from "typescript";

const TEXT = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike;

/** Whether what is written here is drawn by a component whose name ends in `Text`. */
function isInText({ parent }: TSESTree.Node): boolean {
  if (!parent || parent.type === Kind.JSXAttribute) return false;
  if (parent.type !== Kind.JSXElement) return isInText(parent);
  const { name } = parent.openingElement;
  if (name.type !== Kind.JSXIdentifier) return false;
  return name.name === "Fragment"
    ? isInText(parent)
    : name.name.endsWith("Text");
}

/**
 * React Native reports an error for text outside a `Text`, while the web build draws it without a word.
 * This reads types, which eslint-plugin-react-native's rule does not, so it also sees `{name}` and `{count && <Row />}`.
 */
export const noRawText = ESLintUtils.RuleCreator.withoutDocs({
  meta: {
    type: "problem",
    schema: [],
    messages: {
      raw: "Put text inside a Text.",
      zero: "A 0 here would be drawn as text outside a Text. Compare the number.",
    },
  },
  defaultOptions: [],
  create(context) {
    const services = ESLintUtils.getParserServices(context);
    const checker = services.program.getTypeChecker();

    function mayBe(type: ts.Type, flags: ts.TypeFlags): boolean {
      // A `ReactNode` is checked where it is written, not where it is passed on.
      if (type.aliasSymbol?.name === "ReactNode") return false;
      if (type.isUnionOrIntersection())
        return (
          !type.types.some((part) => part.symbol?.name === "ReactPortal") &&
          type.types.some((part) => mayBe(part, flags))
        );
      const item =
        flags === TEXT &&
        checker.isArrayType(type) &&
        type.getNumberIndexType();
      return item ? mayBe(item, flags) : (type.flags & flags) !== 0;
    }

    function check(node: TSESTree.Node, flags = TEXT) {
      if (node.type === Kind.ConditionalExpression) {
        check(node.consequent, flags);
        check(node.alternate, flags);
      } else if (node.type === Kind.LogicalExpression) {
        // Only a falsy value gets past `&&`, and React draws nothing for an empty string.
        check(
          node.left,
          node.operator === "&&" ? ts.TypeFlags.NumberLike : flags,
        );
        check(node.right, flags);
      } else if (mayBe(services.getTypeAtLocation(node), flags))
        context.report({ node, messageId: flags === TEXT ? "raw" : "zero" });
    }

    return {
      JSXText(node) {
        // JSX drops white space only where it spans lines.
        const isLayout = /^[ \t\r]*\n[ \t\r\n]*$/.test(node.value);
        if (!isLayout && !isInText(node))
          context.report({ node, messageId: "raw" });
      },
      ":matches(JSXElement, JSXFragment) > JSXExpressionContainer"(
        node: TSESTree.JSXExpressionContainer,
      ) {
        const isComment = node.expression.type === Kind.JSXEmptyExpression;
        if (!isComment && !isInText(node)) check(node.expression);
      },
    };
  },
});
