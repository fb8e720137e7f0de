/** The names of props and options whose value is shown or spoken. */
const TEXT_NAME = '/(label|title|message|detail|description|hint|placeholder)$/i';
const WORDS = [
  'Literal[value=/[a-z]/i]',
  'TemplateLiteral > TemplateElement[value.cooked=/[a-z]/i]',
];

const TEXT_HOLDERS = [
  `JSXAttribute[name.name=${TEXT_NAME}]`,
  `JSXAttribute[name.name=${TEXT_NAME}] > JSXExpressionContainer`,
  `Property[key.name=${TEXT_NAME}]`,
  'JSXElement > JSXExpressionContainer',
];
const LITERAL_VALUES = WORDS.flatMap((words) => [
  words,
  `:matches(ConditionalExpression, LogicalExpression) > ${words}`,
]);
const SELECTOR = TEXT_HOLDERS.flatMap((holder) =>
  LITERAL_VALUES.map((value) => `${holder} > ${value}`),
).join(', ');

const rule = {
  create: (context) => ({
    [SELECTOR]: (node) => context.report({ node, message: 'Take text from t().' }),
  }),
};

/** eslint-plugin-i18next checks JSX text. With a list of props, it skips JSX inside other props. */
export const literalTextProps = {
  plugins: { latchbook: { rules: { 'no-literal-text-props': rule } } },
  rules: { 'latchbook/no-literal-text-props': 'error' },
};
