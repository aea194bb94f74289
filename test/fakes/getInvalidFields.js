/** Returns the names of the fields that a yup schema rejects. */
export function getInvalidFields(schema, values, context) {
  try {
    schema.validateSync(values, { abortEarly: false, context });
    return [];
  } catch (error) {
    if (!error.inner) throw error;
    return [...new Set(error.inner.map((fieldError) => fieldError.path))];
  }
}
