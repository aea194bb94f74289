export const DISCLAIMER_TEXT = "Wagday keeps records. It gives no medical advice.";
