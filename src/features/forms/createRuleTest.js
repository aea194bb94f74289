/**
 * Adapts a rule to a yup test. getError(values, context) receives all of the form's values and returns
 * the field's message, or null.
 */
export function createRuleTest(getError) {
  return (value, { parent, options, createError }) => {
    const message = getError(parent, options.context);
    return message ? createError({ message }) : true;
  };
}
