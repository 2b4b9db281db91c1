// No other vocabulary has these, so they tell a membership's state from, say, the app being "active".
const TELLING_NAMES = ["pending_payment", "cancel_scheduled"];
const STATE_IN_SQL = /'(pending_payment|active|cancel_scheduled)'/;
const message =
  "Ask STATE_RULES what a membership's state allows (in SQL, sqlStatesWith), so that a new state cannot be missed.";

/** A lint rule that refuses comparing a membership's state with a name. */
export const stateNamesRule = {
  create(context) {
    const { getTypeAtLocation } = context.sourceCode.parserServices;
    const isState = (node) =>
      getTypeAtLocation(node).types?.some(({ value }) =>
        TELLING_NAMES.includes(value),
      );
    const isName = (node) => typeof node?.value === "string";
    const refuse = (node) => context.report({ node, message });
    return {
      BinaryExpression(node) {
        const { left, right, operator } = node;
        if (!/^[!=]==?$/.test(operator)) return;
        if (isName(right) ? isState(left) : isName(left) && isState(right))
          refuse(node);
      },
      SwitchStatement(node) {
        if (isState(node.discriminant)) refuse(node.discriminant);
      },
      "CallExpression[callee.property.name='includes']"(node) {
        const [sought] = node.arguments;
        if (node.callee.object.elements?.some(isName) && isState(sought))
          refuse(node);
      },
      TemplateElement(node) {
        if (STATE_IN_SQL.test(node.value.raw)) refuse(node);
      },
    };
  },
};
