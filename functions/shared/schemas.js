const { string } = require("yup");

/** A dog or user id. The pattern excludes "/", so an id can never address another document. */
const idSchema = string()
  .required()
  .matches(/^[A-Za-z0-9][A-Za-z0-9-]{0,127}$/);

module.exports = { idSchema };
