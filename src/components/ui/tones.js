/** Returns the background colour and the text colour's name for "primary", "warning", "danger" or "neutral". */
export function getToneColors(colors, tone) {
  return {
    primary: { backgroundColor: colors.primaryContainer, color: "primary" },
    warning: { backgroundColor: colors.warningContainer, color: "warning" },
    danger: { backgroundColor: colors.dangerContainer, color: "danger" },
    neutral: { backgroundColor: colors.surfaceMuted, color: "textSecondary" },
  }[tone];
}
